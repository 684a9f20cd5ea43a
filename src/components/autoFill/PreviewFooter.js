import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { countGaps } from '../../scheduling/cover/cover';
import { Button, ButtonRow, Pill } from '../common';
import { LowDemandNote } from './LowDemandNote';

/** Sums up a preview. A pill that reports a problem opens the details of its topic. */
export function PreviewFooter({ preview, onShowDetails, onTryAnother, onKeep }) {
  const { t } = useTranslation();
  const addedCount = preview.assignments.length;
  const preferenceCheck = preview.checks.find(({ name }) => name === 'preferences');
  const checks = [
    {
      topic: 'gaps',
      count: countGaps(preview.gaps),
      tone: 'error',
      passedLabel: t(
        preview.pastGaps.length > 0 ? 'autoFill.gaps.noneAhead' : 'autoFill.gaps.none',
      ),
    },
    {
      topic: 'conflicts',
      count: preview.conflicts.length,
      tone: 'warning',
      passedLabel: t('autoFill.conflicts.none'),
    },
    {
      topic: 'unmetPreferences',
      count: preview.unmetPreferences.length,
      tone: 'warning',
      passedLabel:
        preferenceCheck &&
        t('autoFill.unmetPreferences.none', { count: preferenceCheck.checkedCount }),
    },
    {
      topic: 'flags',
      count: preview.flags.length,
      tone: 'warning',
      passedLabel: t('autoFill.flags.none'),
    },
    { topic: 'membersWithoutTarget', count: preview.membersWithoutTarget.length, tone: 'primary' },
    { topic: 'leaveRequests', count: preview.leaveRequests.length, tone: 'primary' },
  ];

  function renderCheck({ topic, count, tone, passedLabel }) {
    if (count === 0) {
      return passedLabel && <Pill key={topic} icon="check" tone="success" label={passedLabel} />;
    }
    return (
      <Pill
        key={topic}
        icon="information-outline"
        tone={tone}
        label={t(`autoFill.${topic}.summary`, { count })}
        onPress={() => onShowDetails(topic)}
      />
    );
  }

  return (
    <>
      {preview.gaps.length === 0 && <LowDemandNote context={preview.context} />}
      <View aria-live="polite" style={styles.checks}>
        {checks.map(renderCheck)}
      </View>
      <ButtonRow>
        {addedCount > 0 && (
          <Button mode="outlined" onPress={onTryAnother}>
            {t('autoFill.tryAnother')}
          </Button>
        )}
        <Button requiresConnection disabled={addedCount === 0} onPress={onKeep}>
          {t('autoFill.keep', { count: addedCount })}
        </Button>
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  // Wider than the buttons, so that three pills share a line on a narrow phone.
  checks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginHorizontal: -SPACING.md,
  },
});
