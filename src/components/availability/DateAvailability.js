import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentShiftTypes } from '../../hooks/requests/shiftRequests';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { formatDateList } from '../../utils/format/formatAvailability';
import { listMonths } from '../../utils/time/months';
import { QueryState, SectionHeader } from '../common';
import { AvailabilityCalendar } from './AvailabilityCalendar';
import { DateEntryList } from './DateEntryList';
import { DateShiftTypesCard } from './DateShiftTypesCard';

const MONTH_COUNT = 12;
const NAMED_DATE_LIMIT = 4;

/** One member's `entries` on a calendar, with the form of a `useDateSelection` result. */
export function DateAvailability({ entries, leave, selection }) {
  const { t } = useTranslation();
  const today = useTeamToday();
  const shiftTypesQuery = useCurrentShiftTypes();
  const [monthIndex, setMonthIndex] = useState(0);
  const month = listMonths(today, MONTH_COUNT)[monthIndex];
  const shiftTypes = shiftTypesQuery.data?.filter(({ archived }) => !archived);
  const { dates, value, setValue } = selection;

  return (
    <QueryState queries={[shiftTypesQuery]}>
      <AvailabilityCalendar
        month={month}
        today={today}
        entries={entries}
        leave={leave}
        selectedDates={dates}
        onDatePress={selection.toggleDate}
        onPreviousMonth={monthIndex > 0 ? () => setMonthIndex(monthIndex - 1) : undefined}
        onNextMonth={monthIndex < MONTH_COUNT - 1 ? () => setMonthIndex(monthIndex + 1) : undefined}
      />
      {dates.length === 0 ? (
        <DateEntryList
          entries={entries.filter(({ date }) => date.startsWith(month))}
          shiftTypes={shiftTypes}
        />
      ) : (
        <>
          <SectionHeader
            title={
              dates.length > NAMED_DATE_LIMIT
                ? t('availability.dates.selected', { count: dates.length })
                : formatDateList(dates)
            }
          />
          {shiftTypes?.length > 1 && (
            <DateShiftTypesCard
              shiftTypes={shiftTypes}
              selectedIds={value.shiftTypeIds}
              onChange={(shiftTypeIds) => setValue({ ...value, shiftTypeIds })}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
