import { create } from 'zustand';

/** The y coordinate at which the focused screen's content ends, or null before it is measured. */
export const useToastAnchorStore = create(() => ({ contentBottom: null }));
