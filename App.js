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

function ThemedApp() {
  const theme = useAppTheme();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <ErrorBoundary>
        <AppNavigation />
      </ErrorBoundary>
      <ToastHost />
    </PaperProvider>
  );
}

/** `services` is the result of `createServices`. */
export function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DataProvider services={services}>
          <ThemedApp />
        </DataProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
