import { registerRootComponent } from 'expo';

import { App } from './App';
import { createServices } from './src/services/createServices';
import { deviceServices } from './src/services/device';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

const services = createServices({ ...deviceServices, apiUrl });

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
