import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateDateAvailability } from '../../hooks/availability/dateAvailability';
import { useCurrentShiftTypes } from '../../hooks/requests/shiftRequests';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import {
  EMPTY_SELECTION,
  listDateChanges,
  toggleSelectedDate,
} from '../../scheduling/availability/dateEntries';
import { formatDateList } from '../../utils/format/formatAvailability';
import { listMonths } from '../../utils/time/months';
import { QueryState, SectionHeader } from '../common';
import { AvailabilityCalendar } from './AvailabilityCalendar';
import { DateEntryList } from './DateEntryList';
import { DateValueCard } from './DateValueCard';

const MONTH_COUNT = 12;
const NAMED_DATE_LIMIT = 4;

/** One member's `entries` on a calendar, with the form that sets those of `selection`. */
export function DateAvailability({ membershipId, entries, leave, selection, onSelectionChange }) {
  const { t } = useTranslation();
  const today = useTeamToday();
  const shiftTypesQuery = useCurrentShiftTypes();
  const updateDates = useUpdateDateAvailability();
  const [monthIndex, setMonthIndex] = useState(0);
  const month = listMonths(today, MONTH_COUNT)[monthIndex];
  const shiftTypes = shiftTypesQuery.data?.filter(({ archived }) => !archived);
  // A selected date can become a past one at midnight.
  const dates = selection.dates.filter((date) => date >= today);
  const changes = listDateChanges(entries, dates);

  function handleDatePress(date) {
    if (!updateDates.isPending) onSelectionChange(toggleSelectedDate(selection, date, entries));
  }

  function handleSave(value) {
    updateDates.mutate(
      { membershipId, value, dates: changes },
      { onSuccess: () => onSelectionChange(EMPTY_SELECTION) },
    );
  }

  return (
    <QueryState queries={[shiftTypesQuery]}>
      <AvailabilityCalendar
        month={month}
        today={today}
        entries={entries}
        leave={leave}
        selectedDates={dates}
        onDatePress={handleDatePress}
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
          <DateValueCard
            value={selection.value}
            shiftTypes={shiftTypes}
            canClear={changes.some(({ expectedValue }) => expectedValue)}
            pendingUpdate={updateDates.isPending ? updateDates.variables : null}
            onValueChange={(value) => onSelectionChange({ dates, value })}
            onSave={() => handleSave(selection.value)}
            onClear={() => handleSave(undefined)}
          />
        </>
      )}
    </QueryState>
  );
}
