import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the object that the entry point built with `createServices`. */
export function useServices() {
  return useContext(ServicesContext);
}
