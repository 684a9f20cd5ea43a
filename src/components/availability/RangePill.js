import { useTranslation } from 'react-i18next';

import { useTeamToday } from '../../hooks/time/useTeamToday';
import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { formatRangeDates, isWholeDay } from '../../utils/format/formatAvailability';
import { Pill, ToneText } from '../common';
import { APPEARANCE_BY_KIND } from './kindAppearances';

export function RangePill({ range }) {
  const { t } = useTranslation();
  const { formatTimeRange } = useTimeFormat();
  const dates = formatRangeDates(range, useTeamToday());
  const label = t(`availability.ranges.${range.kind}`, {
    context: isWholeDay(range) ? 'allDay' : undefined,
    times: formatTimeRange(range.from, range.to),
  });
  return (
    <>
      <Pill {...APPEARANCE_BY_KIND[range.kind]} label={label} />
      {dates && <ToneText>{dates}</ToneText>}
    </>
  );
}
