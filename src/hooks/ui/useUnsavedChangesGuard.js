import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { hideToast } from '../../services/toast';

/**
 * Blocks navigation away from an edited form until the user answers `UnsavedChangesDialog`.
 * After a save, `leaveScreen()` goes back without asking; `allowLeaving()` permits any other navigation.
 */
export function useUnsavedChangesGuard(hasChanges) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isLeavingAllowed.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function allowLeaving() {
    isLeavingAllowed.current = true;
    setBlockedAction(null);
  }

  function leaveScreen() {
    allowLeaving();
    navigation.goBack();
  }

  function keepEditing() {
    setBlockedAction(null);
  }

  function discardChanges() {
    // The Retry of a failed save would send the discarded values.
    hideToast();
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return {
    isBlocking: blockedAction !== null,
    allowLeaving,
    leaveScreen,
    keepEditing,
    discardChanges,
  };
}
