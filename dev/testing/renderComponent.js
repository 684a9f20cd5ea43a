import { render, userEvent } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { lightTheme } from '../../src/constants/theme';
import { ServicesContext } from '../../src/services/ServicesContext';
import { createTestServices, settleApp } from './createTestServices';

/** Renders `element` with the theme and test services, but without navigation or server data. */
export async function renderComponent(element, options) {
  const { services } = createTestServices(options);
  render(
    <ServicesContext value={services}>
      <PaperProvider theme={lightTheme}>{element}</PaperProvider>
    </ServicesContext>,
  );
  await settleApp();
  return { user: userEvent.setup() };
}
