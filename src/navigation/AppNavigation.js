import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

import { OverlayHost } from '../components/common';
import { NotificationCoordinator } from '../components/notifications/NotificationCoordinator';
import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';

function createNavigationTheme({ dark, colors }) {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

export function AppNavigation({ initialState }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} initialState={initialState}>
      {/* Sheets and dialogs render in this host, so that their content can navigate. */}
      <OverlayHost>
        <RootStack />
      </OverlayHost>
      <NotificationCoordinator />
    </NavigationContainer>
  );
}
