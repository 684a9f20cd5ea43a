import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../services/errorToast';
import { useServices } from '../../services/ServicesContext';
import { formatDate } from '../../utils/format/formatDates';
import { useTimeFormat } from '../time/useTimeFormat';

/**
 * Returns `shareCoverMessage({ holderName, replacementName })`, which opens the phone's share sheet
 * with a text about the change to `shift`. One of the names may be absent.
 */
export function useCoverMessage(shift) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { formatShiftRange } = useTimeFormat();

  return function shareCoverMessage({ holderName, replacementName }) {
    const sentences = [
      t('findCover.message.shift', {
        shift: shift.shiftType.name,
        date: formatDate(shift.date),
        times: formatShiftRange(shift),
      }),
      replacementName && t('findCover.message.replacement', { name: replacementName }),
      holderName && t('findCover.message.holder', { name: holderName }),
      t('findCover.message.notInApp'),
    ];
    return sharing.shareText(sentences.filter(Boolean).join(' ')).catch(showErrorToast);
  };
}
