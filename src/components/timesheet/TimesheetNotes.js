import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { sumBy } from '../../utils/collections';
import { Note, Touchable } from '../common';
import { describeMissingRates } from './timesheetText';

// Beyond this the note gives a count, and each person's row says that they have no rate.
const NAMED_MEMBER_COUNT = 5;

/** What the figures leave out. */
export function TimesheetNotes({ timesheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { changedPeriods, unpublishedDayCount, hasRates, membersWithoutRate } = timesheet;
  const changeCount = sumBy(changedPeriods, (period) => period.unpublishedChangeCount);

  return (
    <>
      {changeCount > 0 && (
        <Touchable
          onPress={() => navigation.navigate('Review', { rosterId: changedPeriods[0].rosterId })}
        >
          <Note
            tone="warning"
            icon="pencil"
            title={t('timesheet.unpublishedChanges', { count: changeCount })}
            message={t('timesheet.usesPublished')}
          />
        </Touchable>
      )}
      {hasRates && membersWithoutRate.length > 0 && (
        <Note
          tone="warning"
          title={describeMissingRates(membersWithoutRate, NAMED_MEMBER_COUNT)}
          message={t('timesheet.costIncomplete')}
        />
      )}
      {unpublishedDayCount > 0 && !timesheet.isEmpty && (
        <Note
          tone="muted"
          message={t('timesheet.unpublishedDays', { count: unpublishedDayCount })}
        />
      )}
    </>
  );
}
