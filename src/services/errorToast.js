import { t } from 'i18next';

import { getErrorMessage } from './api/errorMessages';
import { showToast } from './toast';

/** Shows `error` in the user's words, with Retry when a retry can succeed. Returns its hide function. */
export function showErrorToast(error, onRetry) {
  const action = error.isRetryable ? { actionLabel: t('errors.retry'), onAction: onRetry } : {};
  return showToast({ type: 'error', message: getErrorMessage(error), ...action });
}
