import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, SIZES, SPACING } from '../../constants/theme';
import { Icon, ToneText, Touchable } from '../common';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';

const ROW_HEIGHT = 32;
const ICON_SIZE = 20;

// `topic` is the list of the preview that explains a failure.
const FAILURES_BY_CHECK = {
  cover: { topic: 'gaps', tone: 'error' },
  skills: { topic: 'gaps', tone: 'error' },
  rules: { topic: 'conflicts', tone: 'warning' },
  preferences: { topic: 'unmetPreferences', tone: 'warning' },
};

// These appear only when their list has entries.
const NOTICE_TOPICS = ['offTargetMembers', 'membersWithoutTarget', 'leaveRequests'];

function CheckLabel(props) {
  return (
    <ToneText maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT} style={styles.label} {...props} />
  );
}

function PassedCheck({ label }) {
  return (
    <View style={styles.check}>
      <Icon name="check-circle" size={ICON_SIZE} tone="success" />
      <CheckLabel variant="bodyMedium" tone="neutral">
        {label}
      </CheckLabel>
    </View>
  );
}

function DetailsLink({ label, icon, tone, onPress }) {
  return (
    <Touchable
      aria-label={label}
      hitSlop={(SIZES.touchTarget - ROW_HEIGHT) / 2}
      onPress={onPress}
      style={styles.check}
    >
      <Icon name={icon} size={ICON_SIZE} tone={tone} />
      <View style={styles.link}>
        <CheckLabel variant="labelLarge" tone={tone}>
          {label}
        </CheckLabel>
        <Icon name="chevron-right" size={SIZES.iconSmall} tone={tone} />
      </View>
    </Touchable>
  );
}

/** Ticks what `preview` checked. Anything else opens the details of its topic. */
export function PreviewChecks({ preview, onShowDetails }) {
  const { t } = useTranslation();

  function describeCheck({ name, checkedCount, failedCount }) {
    if (failedCount > 0) return t(`autoFill.checks.${name}.failed`, { count: failedCount });
    return name === 'cover' && preview.pastGaps.length > 0
      ? t('autoFill.checks.coveredFromNow')
      : t(`autoFill.checks.${name}.passed`, { count: checkedCount });
  }

  useAnnouncement(preview.checks.map(describeCheck).join('. '));

  function renderCheck(check) {
    const { name, failedCount } = check;
    if (failedCount === 0) return <PassedCheck key={name} label={describeCheck(check)} />;

    const { topic, tone } = FAILURES_BY_CHECK[name];
    return (
      <DetailsLink
        key={name}
        icon="alert-circle"
        tone={tone}
        label={describeCheck(check)}
        onPress={() => onShowDetails(topic)}
      />
    );
  }

  return (
    <View style={styles.checks}>
      {preview.checks.map(renderCheck)}
      {NOTICE_TOPICS.filter((topic) => preview[topic].length > 0).map((topic) => (
        <DetailsLink
          key={topic}
          icon="information-outline"
          tone="primary"
          label={t(`autoFill.${topic}.summary`, { count: preview[topic].length })}
          onPress={() => onShowDetails(topic)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  checks: { flexDirection: 'row', flexWrap: 'wrap' },
  check: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + SPACING.xxs,
    width: '50%',
    minHeight: ROW_HEIGHT,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  label: { flexShrink: 1 },
});
