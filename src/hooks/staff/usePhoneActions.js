import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../services/toast';
import { getCallUrl, getMessageUrl } from '../../utils/phoneNumbers';

/** Opens the phone's own apps. A device without them, such as a tablet, shows the number instead. */
export function usePhoneActions() {
  const { t } = useTranslation();
  const { sharing } = useServices();

  async function openUrl(url, phone) {
    try {
      await sharing.openUrl(url);
    } catch {
      showToast({ type: 'error', message: t('staff.phone.openFailed', { phone }) });
    }
  }

  return {
    callPhone: (phone) => openUrl(getCallUrl(phone), phone),
    messagePhone: (phone, text) => openUrl(getMessageUrl(phone, text, Platform.OS), phone),
  };
}
