import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
// The library's own mock leaves out the footer.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  default: ({ footerComponent: Footer, children }) => (
    <>
      {children}
      <Footer />
    </>
  ),
  BottomSheetFooter: ({ children }) => children,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
// Reporting the icon font as loaded stops each icon from setting state after its first render.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

// The stack navigator reads this deprecated export on import, and React Native warns on the first
// read only. Reading it here keeps that warning out of every screen test.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
void require('react-native').InteractionManager;
warnSpy.mockRestore();

configure({ asyncUtilTimeout: 10_000 });

// React's development build reads the clock and captures a stack for each element. React Native's
// mock of the clock would record every call, and Jest raises the stack depth from 10 to 100.
performance.now = Date.now;
Error.stackTraceLimit = 10;
