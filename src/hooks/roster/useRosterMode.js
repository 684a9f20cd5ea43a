import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { resolveRosterView } from '../../scheduling/roster/rosterViews';

/**
 * The Roster tab's mode: a view or `quickAssign`. Android's back button returns to `week`,
 * and Quick assign takes the tab bar's space.
 */
export function useRosterMode(weekCount) {
  const navigation = useNavigation();
  const [requestedMode, setMode] = useState('week');
  const mode = resolveRosterView(requestedMode, weekCount);

  useLayoutEffect(() => {
    if (mode !== 'quickAssign') return undefined;
    navigation.setOptions({ isTabBarHidden: true });
    return () => navigation.setOptions({ isTabBarHidden: false });
  }, [mode, navigation]);

  useFocusEffect(
    useCallback(() => {
      if (mode === 'week') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setMode('week');
        return true;
      });
      return () => subscription.remove();
    }, [mode]),
  );

  return [mode, setMode];
}
