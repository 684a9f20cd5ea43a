import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFairnessText } from '../../hooks/review/useFairnessText';
import { useNow } from '../../hooks/time/useNow';
import { useOptionStyle } from '../../hooks/ui/useOptionStyle';
import { findExchanges } from '../../scheduling/exchanges/exchanges';
import { groupBy } from '../../utils/collections';
import { formatShiftDates } from '../../utils/format/formatAvailability';
import { Avatar, Button, Note, Sheet, ShiftChip, Skeleton, ToneText } from '../common';
import { CardRow } from '../requests/RequestRows';

function ExchangeCard({ exchange, shortNames, onApply }) {
  const { t } = useTranslation();
  const optionStyle = useOptionStyle(false, SPACING.md);
  const isStacked = useWindowDimensions().fontScale > 1;
  const getTitle = ({ ownerId, recipient }) =>
    t('requests.transfer.title', {
      owner: shortNames.get(ownerId),
      recipient: shortNames.get(recipient.id),
    });
  const transfers = [...groupBy(exchange.moves, getTitle)].map(([title, moves]) => ({
    title,
    firstShift: moves[0].shift,
    dates: formatShiftDates(moves.map(({ shift }) => shift)).join('\n'),
  }));

  return (
    <View style={[optionStyle, styles.card, !isStacked && styles.row]}>
      <View style={[styles.transfers, !isStacked && styles.fill]}>
        {transfers.map(({ title, firstShift, dates }) => (
          <CardRow
            key={title}
            leading={<ShiftChip shift={firstShift} />}
            title={title}
            subtitle={dates}
          />
        ))}
      </View>
      <Button
        mode="contained-tonal"
        compact
        requiresConnection
        accessibilityLabel={t('review.exchanges.applyLabel', {
          summary: transfers.flatMap(({ title, dates }) => [title, dates]).join(', '),
        })}
        onPress={onApply}
      >
        {t('review.exchanges.apply')}
      </Button>
    </View>
  );
}

/** Proposes exchanges that remove `flag` from `row`, a row of `fairness[scope]`. */
export function ExchangeSheet({
  context,
  fairness,
  history,
  scope,
  row,
  flag,
  shortNames,
  onApply,
  onDismiss,
}) {
  const { t } = useTranslation();
  const { describeFlag } = useFairnessText();
  const now = useNow();
  const { id: membershipId, displayName } = row.member;
  // The sheet opens with its skeleton before the search runs.
  const isMounted = useDeferredValue(true, false);
  const exchanges = useMemo(
    () =>
      isMounted
        ? findExchanges(context, { fairness, history, now }, { scope, membershipId, flag })
        : null,
    [isMounted, context, fairness, history, now, scope, membershipId, flag],
  );

  return (
    <Sheet
      title={t('review.exchanges.title', { name: shortNames.get(membershipId) })}
      subtitle={describeFlag(row, flag)}
      leading={<Avatar name={displayName} />}
      onDismiss={onDismiss}
    >
      {!exchanges && <Skeleton rowCount={3} />}
      {exchanges?.length === 0 && (
        <Note
          tone="muted"
          title={t('review.exchanges.emptyTitle')}
          message={t('review.exchanges.emptyMessage', { context: scope })}
        />
      )}
      {exchanges?.length > 0 && (
        <ToneText>{t('review.exchanges.hint', { count: exchanges.length })}</ToneText>
      )}
      {exchanges?.map((exchange, index) => (
        <ExchangeCard
          key={index}
          exchange={exchange}
          shortNames={shortNames}
          onApply={() => onApply(exchange)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  transfers: { gap: SPACING.sm },
});
