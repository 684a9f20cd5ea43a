import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary, ToastHost } from './src/components/common';
import { DataProvider } from './src/components/data/DataProvider';
import { useAppTheme } from './src/hooks/ui/useAppTheme';
import './src/i18n';
import { AppNavigation } from './src/navigation/AppNavigation';

// The splash stays until `DataProvider` has restored the session and mounted `ThemedApp`.
SplashScreen.preventAutoHideAsync();

function ThemedApp({ initialNavigationState }) {
  const theme = useAppTheme();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <ErrorBoundary>
        <AppNavigation initialState={initialNavigationState} />
      </ErrorBoundary>
      <ToastHost />
    </PaperProvider>
  );
}

/**
 * @param {object} props
 * @param {object} props.services The result of `createServices`.
 * @param {object} [props.initialNavigationState] Defaults to the user's first screen.
 */
export function App({ services, initialNavigationState }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DataProvider services={services}>
          <ThemedApp initialNavigationState={initialNavigationState} />
        </DataProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
