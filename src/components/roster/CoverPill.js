import { useTranslation } from 'react-i18next';

import { Pill } from '../common';

/** "Needs 1" for a gap, "2/2" when cover is met, and nothing when none is required. */
export function CoverPill({ cover: { assignedCount, requiredCount, gapCount } }) {
  const { t } = useTranslation();
  if (gapCount > 0) return <Pill tone="error" label={t('roster.cover.needs', { gapCount })} />;
  return requiredCount > 0 && <Pill label={`${assignedCount}/${requiredCount}`} />;
}
