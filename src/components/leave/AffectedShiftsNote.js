import { useTranslation } from 'react-i18next';

import { formatShiftDates } from '../../utils/format/formatAvailability';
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
      {formatShiftDates(shifts).map((line) => (
        <ToneText key={line} tone="warning" variant="bodyMedium">
          {line}
        </ToneText>
      ))}
    </Note>
  );
}
