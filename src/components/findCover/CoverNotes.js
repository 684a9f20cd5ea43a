import { useTranslation } from 'react-i18next';

import { formatDayAndMonth } from '../../utils/format/formatDates';
import { Note } from '../common';

/**
 * What a manager must know before choosing. `gapCover` is the `Cover` of a shift without a holder,
 * and `usedQuota` is the team's quota if it has no publish left.
 */
export function CoverNotes({ shift, gapCover, usedQuota }) {
  const { t } = useTranslation();
  return (
    <>
      {shift.note !== '' && <Note tone="muted" icon="note-text-outline" message={shift.note} />}
      {gapCover?.gapCount === 0 && (
        <Note
          tone="warning"
          title={t('findCover.filledTitle')}
          message={t('findCover.filledMessage', gapCover)}
        />
      )}
      {usedQuota && (
        <Note
          tone="warning"
          title={t('findCover.noPublishTitle')}
          message={t('findCover.noPublishMessage', {
            resetDate: formatDayAndMonth(usedQuota.resetsOn),
          })}
        />
      )}
    </>
  );
}
