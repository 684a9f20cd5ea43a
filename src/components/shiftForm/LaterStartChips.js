import { useTranslation } from 'react-i18next';

import { getLaterStart } from '../../scheduling/shifts/shiftForm';
import { formatDuration } from '../../utils/format/formatHours';
import { ChoiceChip, ChoiceChipGroup } from '../common';

const DELAY_MINUTES = [15, 30, 60];

/** Delays the start in one tap, where the phone's time picker takes three or four. */
export function LaterStartChips({ times, onStartChange }) {
  const { t } = useTranslation();
  return (
    <ChoiceChipGroup label={t('shift.edit.startLater')}>
      {DELAY_MINUTES.map((minutes) => {
        const start = getLaterStart(times, minutes);
        const duration = formatDuration(minutes);
        return (
          <ChoiceChip
            key={minutes}
            role="button"
            icon="plus"
            label={duration}
            aria-label={t('shift.edit.startLaterLabel', { duration })}
            disabled={!start}
            onPress={() => onStartChange(start)}
          />
        );
      })}
    </ChoiceChipGroup>
  );
}
