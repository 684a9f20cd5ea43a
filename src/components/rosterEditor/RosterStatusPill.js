import { useTranslation } from 'react-i18next';

import { Pill } from '../common';

export function RosterStatusPill({ status, version, changeCount = 0 }) {
  const { t } = useTranslation();
  if (status === 'published') {
    return <Pill tone="success" label={t('roster.status.published', { version })} />;
  }
  return (
    <Pill
      accessible
      tone="warning"
      icon="pencil"
      label={t('roster.status.draft', { count: changeCount })}
      aria-label={t('roster.status.draftChanges', { count: changeCount })}
    />
  );
}
