import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/theme';
import { Button, Note, SegmentedControl } from '../common';
import { CellText, FairnessColumns } from './FairnessColumns';
import { HistoryErrorNote } from './HistoryErrorNote';

/** The top of the fairness card. `scope` is a key of `review.fairness`. */
export function FairnessHeader({ review, shortNames, historyQuery, scope, onScopeChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fairness, hasHistory, membersFlaggedByHistory } = review;
  const includesHistory = scope === 'history';
  const renderHeading = (column) => (
    <CellText variant="labelMedium">{t(`review.fairness.columns.${column}`)}</CellText>
  );

  return (
    <View style={[styles.header, { backgroundColor: colors.surface }]}>
      {historyQuery.data ? (
        <SegmentedControl
          label={t('review.fairness.title')}
          options={Object.keys(fairness).map((value) => ({
            value,
            label: t(`review.fairness.scopes.${value}`),
          }))}
          value={scope}
          onValueChange={onScopeChange}
        />
      ) : (
        <HistoryErrorNote historyQuery={historyQuery} />
      )}
      {includesHistory && !hasHistory && (
        <Note tone="muted" message={t('review.fairness.noHistory')} />
      )}
      {!includesHistory && membersFlaggedByHistory.length > 0 && (
        <Note
          tone="warning"
          icon={null}
          message={t('review.fairness.flaggedInHistory', {
            count: membersFlaggedByHistory.length,
            name: shortNames.get(membersFlaggedByHistory[0].id),
          })}
          action={
            <Button mode="text" compact onPress={() => onScopeChange('history')}>
              {t('review.fairness.show')}
            </Button>
          }
          style={styles.historyNote}
        />
      )}
      <FairnessColumns
        aria-hidden
        name={renderHeading('name')}
        detail={renderHeading(includesHistory ? 'weeks' : 'hours')}
        renderDuty={renderHeading}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  historyNote: { paddingVertical: SPACING.xs, paddingRight: SPACING.xs },
});
