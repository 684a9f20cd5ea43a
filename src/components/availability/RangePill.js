import { useTranslation } from 'react-i18next';

import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { isWholeDay } from '../../utils/format/formatAvailability';
import { Pill } from '../common';

export const APPEARANCE_BY_KIND = {
  unavailable: { icon: 'cancel', tone: 'error' },
  preferred: { icon: 'heart', tone: 'success' },
};

export function RangePill({ range }) {
  const { t } = useTranslation();
  const { formatTimeRange } = useTimeFormat();
  const label = t(`availability.ranges.${range.kind}`, {
    context: isWholeDay(range) ? 'allDay' : undefined,
    times: formatTimeRange(range.from, range.to),
  });
  return <Pill {...APPEARANCE_BY_KIND[range.kind]} label={label} />;
}
