import { useTranslation } from 'react-i18next';

import { Pill } from '../common';

/** "Needs 1" for a gap, "2/2" when cover is met, and nothing when none is required. */
export function CoverPill({ cover: { assignedCount, requiredCount, openCount } }) {
  const { t } = useTranslation();
  if (openCount > 0) return <Pill tone="error" label={t('roster.cover.needs', { openCount })} />;
  return requiredCount > 0 && <Pill label={`${assignedCount}/${requiredCount}`} />;
}
