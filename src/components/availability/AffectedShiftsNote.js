import { useTranslation } from 'react-i18next';

import { groupBy } from '../../utils/collections';
import { formatDateList } from '../../utils/format/formatAvailability';
import { Button, Note, ToneText } from '../common';

/** Names the `shifts` that approved leave would conflict with, or offers to `refetch` them. */
export function AffectedShiftsNote({ shifts, hasFailed, refetch }) {
  const { t } = useTranslation();

  if (hasFailed) {
    return (
      <Note
        tone="error"
        message={t('availability.leave.checkFailed')}
        action={
          <Button compact destructive mode="text" onPress={refetch}>
            {t('common.retry')}
          </Button>
        }
      />
    );
  }
  if (!shifts?.length) return null;

  return (
    <Note tone="warning" title={t('availability.leave.affectedTitle', { count: shifts.length })}>
      {[...groupBy(shifts, ({ shiftType }) => shiftType?.name)].map(([name, namedShifts]) => (
        <ToneText key={name} tone="warning" variant="bodyMedium">
          {t('availability.leave.affectedShifts', {
            name,
            dates: formatDateList(namedShifts.map(({ date }) => date)),
          })}
        </ToneText>
      ))}
    </Note>
  );
}
