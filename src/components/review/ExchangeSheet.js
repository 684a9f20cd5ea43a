import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFairnessText } from '../../hooks/review/useFairnessText';
import { useNow } from '../../hooks/time/useNow';
import { useOptionStyle } from '../../hooks/ui/useOptionStyle';
import { findExchanges } from '../../scheduling/exchanges/exchanges';
import { groupBy } from '../../utils/collections';
import { formatShortDate } from '../../utils/format/formatDates';
import { formatList } from '../../utils/format/formatNames';
import { Avatar, Button, Note, Sheet, Skeleton, ToneText } from '../common';

function ExchangeCard({ exchange, shortNames, onApply }) {
  const { t } = useTranslation();
  const optionStyle = useOptionStyle(false, SPACING.md);
  const getTitle = ({ ownerId, recipient }) =>
    t('requests.transfer.title', {
      owner: shortNames.get(ownerId),
      recipient: shortNames.get(recipient.id),
    });
  const describeShifts = ([shift, moves]) =>
    t('review.exchanges.shifts', {
      shift,
      dates: formatList(moves.map((move) => formatShortDate(move.shift.date))),
    });
  const transfers = [...groupBy(exchange.moves, getTitle)].map(([title, moves]) => [
    title,
    [...groupBy(moves, ({ shift }) => shift.shiftType.name)].map(describeShifts).join('\n'),
  ]);

  return (
    <View style={[optionStyle, styles.card]}>
      <View style={styles.transfers}>
        {transfers.map(([title, shifts]) => (
          <View key={title}>
            <ToneText variant="titleSmall" tone="neutral">
              {title}
            </ToneText>
            <ToneText>{shifts}</ToneText>
          </View>
        ))}
      </View>
      <Button
        mode="contained-tonal"
        compact
        requiresConnection
        accessibilityLabel={t('review.exchanges.applyLabel', {
          summary: transfers.flat().join(', '),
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
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  transfers: { flex: 1, gap: SPACING.sm },
});
