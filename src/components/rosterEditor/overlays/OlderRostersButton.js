import { useTranslation } from 'react-i18next';

import { addCalendarDays } from '../../../utils/time/dates';
import { Button } from '../../common';

const PAGE_DAY_COUNT = 182;

/** Extends the list of `useRosterList` back in time. Renders nothing once it has every roster. */
export function OlderRostersButton({ rosterList: { query, startDate, includeDate } }) {
  const { t } = useTranslation();
  const olderRoster = query.data.findLast(({ endDate }) => endDate < startDate);
  if (!olderRoster) return null;
  return (
    <Button
      mode="text"
      onPress={() => includeDate(addCalendarDays(olderRoster.endDate, -PAGE_DAY_COUNT))}
    >
      {t('roster.list.showOlder')}
    </Button>
  );
}
