import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useRoster } from '../../../hooks/roster/rosters';
import { useBulkEdit } from '../../../hooks/rosterEditor/useBulkEdit';
import { planCopyWeek } from '../../../scheduling/edits/bulkActions';
import { listEarlierWeeks } from '../../../scheduling/roster/rosterPeriods';
import { formatDateRange } from '../../../utils/format/formatDates';
import { countDaysBetween, DAYS_PER_WEEK } from '../../../utils/time/dates';
import { Button, Note, OptionCard, Sheet } from '../../common';
import { OlderRostersButton } from './OlderRostersButton';

/** Fills the empty cells on `dates` from any earlier week of the rosters of `useRosterList`. */
export function CopyWeekSheet({ context, rosterList, dates, onDismiss }) {
  const { t } = useTranslation();
  const applyPlan = useBulkEdit(context.roster.id);
  const weeks = listEarlierWeeks(rosterList.query.data, dates[0]);
  const [sourceWeek, setSourceWeek] = useState(weeks[0]);
  const { data: sourceRoster, isError, isFetching, refetch } = useRoster(sourceWeek?.rosterId);
  const plan = planCopyWeek(context, dates, {
    dates: sourceWeek?.dates ?? [],
    assignments: sourceRoster?.assignments ?? [],
  });
  const count = plan.changes.length;
  const formatWeek = (weekDates) => formatDateRange(weekDates[0], weekDates.at(-1));

  function handleCopy() {
    onDismiss();
    applyPlan('copy', plan);
  }

  const footer =
    isError && !sourceRoster ? (
      <>
        <Note tone="error" message={t('shift.copy.loadFailed')} />
        <Button onPress={() => refetch()}>{t('common.retry')}</Button>
      </>
    ) : (
      <Button
        requiresConnection
        loading={!sourceRoster && isFetching}
        disabled={count === 0}
        onPress={handleCopy}
      >
        {sourceRoster ? t('shift.copy.confirm', { count }) : t('shift.copy.pending')}
      </Button>
    );

  return (
    <Sheet
      title={t('shift.copy.action')}
      subtitle={t('shift.copy.subtitle', { range: formatWeek(dates) })}
      footer={footer}
      onDismiss={onDismiss}
    >
      {weeks.length === 0 && <Note tone="muted" message={t('shift.copy.noWeeks')} />}
      <View role="radiogroup" style={styles.list}>
        {weeks.map((week) => (
          <OptionCard
            key={week.dates[0]}
            selected={week.dates[0] === sourceWeek?.dates[0]}
            title={formatWeek(week.dates)}
            subtitle={t('shift.copy.weeksEarlier', {
              count: Math.round(countDaysBetween(week.dates[0], dates[0]) / DAYS_PER_WEEK),
            })}
            onPress={() => setSourceWeek(week)}
          />
        ))}
      </View>
      <OlderRostersButton rosterList={rosterList} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
