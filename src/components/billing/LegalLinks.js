import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { Button } from '../common';

/** Buttons for Terms and Privacy. Each is hidden when its address is not configured. */
export function LegalLinks() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const links = [
    { label: t('billing.terms'), url: process.env.EXPO_PUBLIC_TERMS_URL },
    { label: t('billing.privacy'), url: process.env.EXPO_PUBLIC_PRIVACY_URL },
  ];

  return links
    .filter(({ url }) => url)
    .map(({ label, url }) => (
      <Button key={label} mode="text" compact onPress={() => sharing.openUrl(url)}>
        {label}
      </Button>
    ));
}
