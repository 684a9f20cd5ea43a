import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/theme';
import { useFairnessText } from '../../hooks/review/useFairnessText';
import { DUTIES } from '../../scheduling/fairness/duties';
import { ToneText } from '../common';
import { CellText, FairnessColumns } from './FairnessColumns';

/** The bottom of the fairness card: the team's means, then the thresholds in words. */
export function FairnessFooter({ means, includesHistory, hasExplainedFlag }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { describeDutyCount } = useFairnessText();
  const title = t('review.fairness.teamMean');
  const meanTexts = DUTIES.map((duty) => describeDutyCount(duty, means[duty]));
  const ruleTexts = [
    t(includesHistory ? 'review.fairness.historyRule' : 'review.fairness.dutyRule'),
    !includesHistory && t('review.fairness.hoursRule'),
    hasExplainedFlag && t('review.fairness.explainedRule'),
  ];

  return (
    <>
      <View style={[styles.footer, { backgroundColor: colors.surface }]}>
        <Divider bold />
        <FairnessColumns
          accessible
          aria-label={[title, ...meanTexts].join(', ')}
          name={<CellText>{title}</CellText>}
          renderDuty={(duty) => <CellText>{means[duty]}</CellText>}
        />
      </View>
      <ToneText style={styles.explanation}>{ruleTexts.filter(Boolean).join(' ')}</ToneText>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
  },
  explanation: { marginTop: SPACING.md, paddingHorizontal: SPACING.xs },
});
