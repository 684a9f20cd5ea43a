import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Button, EmptyState, ListCardItem } from '../common';
import { MemberHoursSheet } from './MemberHoursSheet';
import { TimesheetNotes } from './TimesheetNotes';
import { TimesheetRow } from './TimesheetRow';
import { TimesheetSummary } from './TimesheetSummary';

/** The body of Timesheet: the team's totals above one row a person. */
export function TimesheetList({ timesheet, refreshControl }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openMemberId, setOpenMemberId] = useState(null);
  const rows = timesheet.isEmpty ? [] : timesheet.rows;
  const openRow = rows.find(({ member }) => member.id === openMemberId);

  return (
    <>
      <FlatList
        data={rows}
        keyExtractor={(row) => row.member.id}
        renderItem={({ item: row, index }) => (
          <ListCardItem index={index} count={rows.length}>
            <TimesheetRow
              timesheet={timesheet}
              row={row}
              onPress={() => setOpenMemberId(row.member.id)}
            />
          </ListCardItem>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {!timesheet.isEmpty && <TimesheetSummary timesheet={timesheet} />}
            <TimesheetNotes timesheet={timesheet} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="clipboard-text-clock-outline"
            title={t('timesheet.emptyTitle')}
            message={t('timesheet.emptyMessage')}
          >
            <Button onPress={() => navigation.popTo('Main', { screen: 'RosterTab' })}>
              {t('timesheet.openRoster')}
            </Button>
          </EmptyState>
        }
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
      {openRow && (
        <MemberHoursSheet
          timesheet={timesheet}
          row={openRow}
          onDismiss={() => setOpenMemberId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg, paddingTop: 0 },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
});
