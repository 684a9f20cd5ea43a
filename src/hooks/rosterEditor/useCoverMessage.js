import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../services/errorToast';
import { useServices } from '../../services/ServicesContext';
import { formatDate } from '../../utils/format/formatDates';
import { useTimeFormat } from '../time/useTimeFormat';

/**
 * Returns `shareCoverMessage({ holderName, replacementName })`, which opens the phone's share sheet
 * with a text about the change to the shift in `slot`. One of the names may be absent.
 */
export function useCoverMessage(context, { date, shiftTypeId }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { formatTimeRange } = useTimeFormat();

  return function shareCoverMessage({ holderName, replacementName }) {
    const { name, start, end } = context.shiftTypesById.get(shiftTypeId);
    const times = formatTimeRange(start, end);
    const sentences = [
      t('findCover.message.shift', { shift: name, date: formatDate(date), times }),
      replacementName && t('findCover.message.replacement', { name: replacementName }),
      holderName && t('findCover.message.holder', { name: holderName }),
      t('findCover.message.notInApp'),
    ];
    return sharing.shareText(sentences.filter(Boolean).join(' ')).catch(showErrorToast);
  };
}
