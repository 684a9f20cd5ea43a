import Toast from 'react-native-toast-message';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 12000;

let latestToast = null;

/**
 * Shows a toast in place of the current one.
 *
 * @param {{type: 'success'|'error'|'info', message: string, actionLabel?: string, onAction?: () => void}} toast
 * @returns {() => void} Hides this toast, unless another has replaced it.
 */
export function showToast(toast) {
  const { type, message, actionLabel, onAction } = toast;
  const handleAction = () => {
    hideToast();
    onAction();
  };

  latestToast = toast;
  Toast.show({
    type,
    text1: message,
    visibilityTime: actionLabel ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    props: actionLabel ? { actionLabel, onAction: handleAction } : {},
  });

  return () => {
    if (latestToast === toast) hideToast();
  };
}

export function hideToast() {
  latestToast = null;
  Toast.hide();
}

/** Hides the current toast if it only confirms a success. */
export function hideConfirmationToast() {
  if (latestToast?.type === 'success' && !latestToast.actionLabel) hideToast();
}
