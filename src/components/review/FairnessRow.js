import { minutesInHour } from 'date-fns/constants';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { useFairnessText } from '../../hooks/review/useFairnessText';
import { DUTIES } from '../../scheduling/fairness/duties';
import { HOURS_FLAGS, HOURS_TOLERANCE_PERCENT } from '../../scheduling/fairness/fairnessRules';
import { formatMinutesAsHours, formatNumber } from '../../utils/format/formatHours';
import { Icon, ProgressBar, ToneText } from '../common';
import { CellText, FairnessColumns } from './FairnessColumns';

// The hours bar is full at the upper end of the tolerance.
const FULL_BAR_RATIO = 1 + HOURS_TOLERANCE_PERCENT / 100;
const FLAG_ICON_SIZE = 13;

function DutyCount({ count, isFlagged }) {
  const { tones } = useTheme();
  if (!isFlagged) {
    return (
      <CellText variant="bodyMedium" tone={count === 0 ? 'muted' : 'neutral'}>
        {count}
      </CellText>
    );
  }
  return (
    <View style={[styles.flag, { backgroundColor: tones.warning.fill }]}>
      <Icon name="arrow-up" size={FLAG_ICON_SIZE} tone="warning" />
      <CellText variant="titleSmall" tone="warning">
        {count}
      </CellText>
    </View>
  );
}

function describeHours(t, { assignedMinutes, targetMinutes, hoursFlag, leaveDayCount }) {
  const leaveText = leaveDayCount > 0 && t('review.fairness.leaveDays', { count: leaveDayCount });
  if (targetMinutes === 0) return { text: formatMinutesAsHours(assignedMinutes), leaveText };
  return {
    text: t('review.fairness.hoursOfTarget', {
      hours: formatNumber(assignedMinutes / minutesInHour),
      target: formatMinutesAsHours(targetMinutes),
    }),
    progress: assignedMinutes / (targetMinutes * FULL_BAR_RATIO),
    tone: hoursFlag === HOURS_FLAGS.none ? undefined : 'warning',
    leaveText,
  };
}

/**
 * One member's figures, above the reason for each flag. With `includesHistory`, the second column
 * shows the number of weeks that the counts cover, in place of the hours.
 */
export const FairnessRow = memo(function FairnessRow({ row, name, includesHistory }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { describeDutyCount, describeFlags } = useFairnessText();
  const { member, duties } = row;
  const detail = includesHistory
    ? { text: t('review.fairness.weeks', { count: row.weekCount }) }
    : describeHours(t, row);
  const removedText = !member.active && t('review.fairness.removed', { context: member.status });
  const reasons = describeFlags(row);
  const labelParts = [
    member.displayName,
    removedText,
    detail.text,
    detail.leaveText,
    ...DUTIES.map((duty) => describeDutyCount(duty, duties[duty].count)),
    ...reasons.map((reason) => t('review.fairness.flagged', { reason })),
  ];

  return (
    <View
      accessible
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={[styles.container, { backgroundColor: colors.surface }]}
    >
      <View style={[styles.row, { borderColor: colors.outlineVariant }]}>
        <FairnessColumns
          name={
            <>
              <CellText variant="titleSmall" tone="neutral">
                {name}
              </CellText>
              {removedText && <CellText variant="labelSmall">{removedText}</CellText>}
            </>
          }
          detail={
            <View style={styles.detail}>
              <CellText variant="labelMedium" tone={detail.tone} numberOfLines={2}>
                {detail.text}
              </CellText>
              {detail.progress !== undefined && (
                <ProgressBar label={detail.text} progress={detail.progress} tone={detail.tone} />
              )}
              {detail.leaveText && <CellText variant="labelSmall">{detail.leaveText}</CellText>}
            </View>
          }
          renderDuty={(duty) => <DutyCount {...duties[duty]} />}
        />
        {reasons.map((reason, index) => (
          <View key={reason} style={[styles.reason, index === 0 && styles.firstReason]}>
            <Icon name="flag" size={FLAG_ICON_SIZE} tone="warning" />
            <ToneText tone="warning" style={styles.reasonText}>
              {reason}
            </ToneText>
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg },
  row: {
    justifyContent: 'center',
    gap: SPACING.xxs,
    minHeight: SIZES.button,
    paddingVertical: SPACING.sm + SPACING.xxs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  detail: { gap: SPACING.xxs },
  flag: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xxs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  reason: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  firstReason: { marginTop: SPACING.sm - SPACING.xxs },
  reasonText: { flex: 1 },
});
