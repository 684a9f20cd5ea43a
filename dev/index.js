import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../App';
import { createServices } from '../src/services/createServices';
import { deviceServices } from '../src/services/device';
import { apiUrl } from './apiUrl';
import { fakeBilling } from './billing/fakeBilling';
import { FakeStoreDialog } from './billing/FakeStoreDialog';
import { browserServices } from './browser';
import { DemoLogins } from './DemoLogins';

const services = createServices({
  ...deviceServices,
  ...Platform.select({ web: browserServices }),
  apiUrl,
  billing: fakeBilling,
  SignInAccessory: DemoLogins,
});

// Playwright inspects the browser stand-ins through this global.
globalThis.evenrotaStandIns = { ...browserServices, billing: fakeBilling };

function Root() {
  return (
    <>
      <App services={services} />
      <FakeStoreDialog />
    </>
  );
}

registerRootComponent(Root);
