import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, QueryRefreshControl, QueryState, Screen } from '../../components/common';
import { ShiftSkeleton } from '../../components/myShifts/ShiftSkeleton';
import { PeriodPicker } from '../../components/timesheet/PeriodPicker';
import { ShareTimesheetSheet } from '../../components/timesheet/ShareTimesheetSheet';
import { TimesheetList } from '../../components/timesheet/TimesheetList';
import { SPACING } from '../../constants/theme';
import { useCurrency } from '../../hooks/teams/currency';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { useTimesheet } from '../../hooks/timesheet/useTimesheet';
import { getPeriodRange } from '../../scheduling/timesheet/periods';

export function TimesheetScreen() {
  const { t } = useTranslation();
  const today = useTeamToday();
  const defaultCurrency = useCurrency();
  const [period, setPeriod] = useState({ unit: 'month', range: getPeriodRange('month', today) });
  const [isSharing, setIsSharing] = useState(false);
  const query = useTimesheet(period.range);
  const timesheet = query.data && {
    ...query.data,
    currency: query.data.currency ?? defaultCurrency,
  };

  return (
    <Screen
      title={t('timesheet.title')}
      scrollable={false}
      actions={
        <IconButton
          icon="share-variant"
          label={t('timesheet.share')}
          disabled={!timesheet || timesheet.isEmpty}
          onPress={() => setIsSharing(true)}
        />
      }
    >
      <PeriodPicker period={period} onChange={setPeriod} />
      <QueryState
        queries={[query]}
        skeleton={
          <View style={styles.skeleton}>
            <ShiftSkeleton />
          </View>
        }
      >
        <TimesheetList
          timesheet={timesheet}
          refreshControl={<QueryRefreshControl queries={[query]} />}
        />
        {isSharing && (
          <ShareTimesheetSheet timesheet={timesheet} onDismiss={() => setIsSharing(false)} />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
