import { minutesInHour } from 'date-fns/constants';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { useFairnessText } from '../../hooks/review/useFairnessText';
import { DUTIES } from '../../scheduling/fairness/duties';
import { HOURS_TOLERANCE_PERCENT } from '../../scheduling/fairness/fairnessRules';
import { isRealFlag, listFlaggedMeasures } from '../../scheduling/fairness/flags';
import { formatMinutesAsHours, formatNumber } from '../../utils/format/formatHours';
import { Icon, ProgressBar, ToneText, Touchable } from '../common';
import { CellText, FairnessColumns } from './FairnessColumns';

// The hours bar is full at the upper end of the tolerance.
const FULL_BAR_RATIO = 1 + HOURS_TOLERANCE_PERCENT / 100;
const FLAG_ICON_SIZE = 13;
const ROW_PADDING = SPACING.sm + SPACING.xxs;

function DutyCount({ row, duty }) {
  const { tones } = useTheme();
  const { count, isFlagged } = row.duties[duty];
  if (!isFlagged) {
    return (
      <CellText variant="bodyMedium" tone={count === 0 ? 'muted' : 'neutral'}>
        {count}
      </CellText>
    );
  }
  const tone = listFlaggedMeasures(row).includes(duty) ? 'warning' : 'neutral';
  return (
    <View style={[styles.flaggedCount, { backgroundColor: tones[tone].fill }]}>
      <Icon name="arrow-up" size={FLAG_ICON_SIZE} tone={tone} />
      <CellText variant="titleSmall" tone={tone}>
        {count}
      </CellText>
    </View>
  );
}

function describeHours(t, row) {
  const { assignedMinutes, targetMinutes, leaveMinutes, leaveDayCount } = row;
  const leaveText = leaveDayCount > 0 && t('review.fairness.leaveDays', { count: leaveDayCount });
  if (targetMinutes === 0) return { text: formatMinutesAsHours(assignedMinutes), leaveText };
  return {
    text: t('review.fairness.hoursOfTarget', {
      hours: formatNumber(assignedMinutes / minutesInHour),
      target: formatMinutesAsHours(targetMinutes),
    }),
    bar: {
      progress: assignedMinutes / (targetMinutes * FULL_BAR_RATIO),
      secondaryProgress: (assignedMinutes + leaveMinutes) / (targetMinutes * FULL_BAR_RATIO),
    },
    tone: listFlaggedMeasures(row).includes('minutes') ? 'warning' : undefined,
    leaveText,
  };
}

function FlagLine({ flag, reason, label, isFirst, onPress }) {
  if (!isRealFlag(flag)) {
    return (
      <View
        aria-hidden
        style={[
          styles.flagLine,
          styles.explainedFlagLine,
          isFirst && styles.firstExplainedFlagLine,
        ]}
      >
        <Icon name="flag-outline" size={FLAG_ICON_SIZE} />
        <ToneText style={styles.reason}>{reason}</ToneText>
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.flagLine, styles.realFlagLine]}>
      <Icon name="flag" size={FLAG_ICON_SIZE} tone="warning" />
      <ToneText tone="warning" style={styles.reason}>
        {reason}
      </ToneText>
      <Icon name="chevron-right" size={SIZES.iconSmall} tone="warning" />
    </Touchable>
  );
}

/**
 * One member's figures, above the reason for each flag. With history, the second column shows the
 * number of weeks that the counts cover, in place of the hours.
 */
export const FairnessRow = memo(function FairnessRow({ row, name, onFlagPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { describeDutyCount, describeFlag } = useFairnessText();
  const { member, duties, flags } = row;
  const detail = row.includesHistory
    ? { text: t('review.fairness.weeks', { count: row.weekCount }) }
    : describeHours(t, row);
  const removedText = !member.active && t('review.fairness.removed', { context: member.status });
  const reasons = flags.map((flag) => describeFlag(row, flag));
  const labelParts = [
    member.displayName,
    removedText,
    detail.text,
    detail.leaveText,
    ...DUTIES.map((duty) => describeDutyCount(duty, duties[duty].count)),
    ...flags.map((flag, index) =>
      t(isRealFlag(flag) ? 'review.fairness.flagged' : 'review.fairness.explained', {
        reason: reasons[index],
      }),
    ),
  ];

  return (
    <View style={[styles.container, { backgroundColor: colors.surface }]}>
      <View
        accessible
        aria-label={labelParts.filter(Boolean).join(', ')}
        style={[
          styles.figures,
          flags.length > 0 && styles.figuresAboveFlags,
          { borderColor: colors.outlineVariant },
        ]}
      >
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
              {detail.bar && <ProgressBar label={detail.text} tone={detail.tone} {...detail.bar} />}
              {detail.leaveText && <CellText variant="labelSmall">{detail.leaveText}</CellText>}
            </View>
          }
          renderDuty={(duty) => <DutyCount row={row} duty={duty} />}
        />
      </View>
      {flags.map((flag, index) => (
        <FlagLine
          key={flag.measures[0]}
          flag={flag}
          reason={reasons[index]}
          isFirst={index === 0}
          label={t('review.exchanges.open', { name, reason: reasons[index] })}
          onPress={() => onFlagPress({ membershipId: member.id, measure: flag.measures[0] })}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg },
  figures: {
    justifyContent: 'center',
    minHeight: SIZES.button,
    paddingVertical: ROW_PADDING,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  figuresAboveFlags: { marginBottom: -ROW_PADDING - SPACING.xs },
  detail: { gap: SPACING.xxs },
  flaggedCount: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xxs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  flagLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  realFlagLine: { minHeight: SIZES.touchTarget, paddingVertical: ROW_PADDING },
  explainedFlagLine: { paddingBottom: ROW_PADDING },
  firstExplainedFlagLine: { paddingTop: SPACING.md },
  reason: { flex: 1 },
});
