import { useTranslation } from 'react-i18next';

import { Pill } from '../common';

export function RosterStatusPill({ status, version, changeCount = 0 }) {
  const { t } = useTranslation();
  if (status === 'published') {
    return <Pill tone="success" icon="check" label={t('roster.status.published', { version })} />;
  }
  const label =
    changeCount > 0
      ? t('roster.status.draftChanges', { count: changeCount })
      : t('roster.status.draft');
  return <Pill tone="warning" icon="pencil" label={label} />;
}
