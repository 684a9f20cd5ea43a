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

// React reads this clock to slice a render and to ration the stacks that it captures for elements.
// The preset's mock records every call and keeps real time; this one follows the fake timers.
performance.now = () => Date.now();
// Jest raises the depth of those stacks to 100.
Error.stackTraceLimit = 10;
