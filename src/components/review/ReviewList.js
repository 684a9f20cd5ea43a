import { minutesInHour } from 'date-fns/constants';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useApplyExchange } from '../../hooks/review/useApplyExchange';
import { countGaps } from '../../scheduling/cover/cover';
import { isRealFlag } from '../../scheduling/fairness/flags';
import { getShortNames } from '../../scheduling/shifts/labels';
import { sumBy } from '../../utils/collections';
import { FigureTiles, SectionHeader } from '../common';
import { LapsingRequestNotes } from '../requests/LapsingRequestNotes';
import { ChangeList } from './ChangeList';
import { ExchangeSheet } from './ExchangeSheet';
import { FairnessFooter } from './FairnessFooter';
import { FairnessHeader } from './FairnessHeader';
import { FairnessRow } from './FairnessRow';
import { IssueList } from './IssueList';

/** The header takes at least half of a phone's screen, and flagged rows are the tallest. */
const INITIAL_ROW_COUNT = 6;

// Real flags come first and explained ones next, each group in name order.
function orderRows(rows) {
  const getRank = ({ isFlagged, flags }) => Number(isFlagged) + Number(flags.length > 0);
  return [...rows].sort((first, second) => getRank(second) - getRank(first));
}

function createProblemFigure(value, label, tone) {
  return { value, label, tone: value > 0 ? tone : 'success' };
}

function listFigures(t, { gaps, warnings }, rows) {
  const hourCount = Math.round(sumBy(rows, (row) => row.assignedMinutes) / minutesInHour);
  const gapCount = countGaps(gaps);
  const warningCount = warnings.length;
  const flaggedCount = rows.filter((row) => row.isFlagged).length;
  return [
    {
      value: hourCount.toLocaleString('en'),
      label: t('review.figures.hours', { count: hourCount }),
    },
    createProblemFigure(gapCount, t('review.figures.gaps', { count: gapCount }), 'error'),
    createProblemFigure(
      warningCount,
      t('review.figures.warnings', { count: warningCount }),
      'warning',
    ),
    createProblemFigure(flaggedCount, t('review.figures.flagged'), 'warning'),
  ];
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
  const applyExchange = useApplyExchange(context);
  const [pressedFlag, setPressedFlag] = useState(null);
  // Another manager's edit can remove the flag while its sheet is open.
  const openRow = rows.find(({ member }) => member.id === pressedFlag?.membershipId);
  const openFlag = openRow?.flags
    .filter(isRealFlag)
    .find(({ measures }) => measures.includes(pressedFlag.measure));
  if (pressedFlag && !openFlag) setPressedFlag(null);

  function handleApply(exchange) {
    setPressedFlag(null);
    applyExchange(exchange);
  }

  return (
    <>
      <FlatList
        data={orderRows(rows)}
        keyExtractor={(row) => row.member.id}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={7}
        renderItem={({ item: row }) => (
          <FairnessRow
            row={row}
            name={shortNames.get(row.member.id)}
            onFlagPress={setPressedFlag}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <FigureTiles figures={listFigures(t, review, rows)} />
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
        ListFooterComponent={
          <FairnessFooter
            means={means}
            includesHistory={scope === 'history'}
            hasExplainedFlag={rows.some(({ flags }) => !flags.every(isRealFlag))}
          />
        }
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
      {openFlag && (
        <ExchangeSheet
          context={context}
          fairness={review.fairness}
          history={historyQuery.data}
          scope={scope}
          row={openRow}
          flag={openFlag}
          shortNames={shortNames}
          onApply={handleApply}
          onDismiss={() => setPressedFlag(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.xs },
  header: { gap: SPACING.md },
});
