import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { countGaps } from '../../scheduling/cover/cover';
import { getShortNames } from '../../scheduling/shifts/labels';
import { FigureTiles, SectionHeader } from '../common';
import { LapsingRequestNotes } from '../requests/LapsingRequestNotes';
import { ChangeList } from './ChangeList';
import { FairnessFooter } from './FairnessFooter';
import { FairnessHeader } from './FairnessHeader';
import { FairnessRow } from './FairnessRow';
import { IssueList } from './IssueList';

const LONG_TABLE_ROW_COUNT = 15;

// Rows are in name order, but a long table starts with its flagged rows so that none is missed.
function orderRows(rows) {
  if (rows.length < LONG_TABLE_ROW_COUNT) return rows;
  return [...rows].sort((first, second) => Number(second.isFlagged) - Number(first.isFlagged));
}

function createProblemFigure(value, label, tone) {
  return { value, label, tone: value > 0 ? tone : 'success' };
}

/** The body of Review: one virtualised list whose items are the rows of the fairness table. */
export function ReviewList({
  context,
  review,
  changes,
  lapsingRequests,
  historyQuery,
  refreshControl,
  onOpenCell,
  onOpenMember,
}) {
  const { t } = useTranslation();
  const [scope, setScope] = useState('roster');
  const { rows, means } = review.fairness[scope];
  const shortNames = useMemo(() => getShortNames(rows.map((row) => row.member)), [rows]);
  const includesHistory = scope === 'history';

  const shiftCount = context.assignments.length;
  const warningCount = review.warnings.length;
  const flaggedCount = rows.filter((row) => row.isFlagged).length;
  const figures = [
    { value: shiftCount, label: t('review.figures.shifts', { count: shiftCount }) },
    createProblemFigure(countGaps(review.gaps), t('review.figures.gaps'), 'error'),
    createProblemFigure(
      warningCount,
      t('review.figures.warnings', { count: warningCount }),
      'warning',
    ),
    createProblemFigure(flaggedCount, t('review.figures.flagged'), 'warning'),
  ];

  return (
    <FlatList
      data={orderRows(rows)}
      keyExtractor={(row) => row.member.id}
      renderItem={({ item: row }) => (
        <FairnessRow
          row={row}
          name={shortNames.get(row.member.id)}
          includesHistory={includesHistory}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <FigureTiles figures={figures} />
          <LapsingRequestNotes requests={lapsingRequests} />
          <IssueList
            context={context}
            review={review}
            shortNames={shortNames}
            onOpenCell={onOpenCell}
            onOpenMember={onOpenMember}
          />
          <ChangeList context={context} changes={changes} />
          <SectionHeader title={t('review.fairness.title')} />
          <FairnessHeader
            review={review}
            shortNames={shortNames}
            historyQuery={historyQuery}
            scope={scope}
            onScopeChange={setScope}
          />
        </View>
      }
      ListFooterComponent={<FairnessFooter means={means} includesHistory={includesHistory} />}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.xs },
  header: { gap: SPACING.md },
});
