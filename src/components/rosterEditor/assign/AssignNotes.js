import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useConflictText } from '../../../hooks/review/useConflictText';
import { CONFLICT_CODES } from '../../../scheduling/rules/conflictRules';
import { isBlocking } from '../../../scheduling/rules/conflicts';
import { Button, Note, Pill, ToneText } from '../../common';

function BlockingNote({ conflict, onReplace }) {
  const { t } = useTranslation();
  const { title, detail } = useConflictText().describeConflict(conflict);
  return (
    <Note tone="error" title={title} message={detail}>
      {conflict.code === CONFLICT_CODES.doubleBooking && (
        <Button
          compact
          icon="swap-horizontal"
          requiresConnection
          onPress={onReplace}
          style={styles.replace}
        >
          {t('roster.assign.replace', { name: conflict.existingShift.shiftType.name })}
        </Button>
      )}
    </Note>
  );
}

/** A link to the setting of each working rule among `warnings`: the member's own, or else the team's. */
function SettingLinks({ context, warnings, onLeave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeConflict } = useConflictText();
  const warningsBySetting = new Map(
    warnings.filter(({ setting }) => setting).map((warning) => [warning.setting, warning]),
  );
  if (warningsBySetting.size === 0) return null;

  function openSetting({ membershipId, setting }) {
    onLeave?.();
    if (setting in context.membersById.get(membershipId).rules)
      navigation.navigate('OwnLimits', { membershipId });
    else navigation.navigate('WorkingRules', { setting });
  }

  return (
    <View style={styles.links}>
      {[...warningsBySetting.values()].map((warning) => (
        <Pill
          key={warning.setting}
          icon="tune-variant"
          label={
            warnings.length > 1 ? describeConflict(warning).title : t('shift.assign.changeLimit')
          }
          aria-label={t('shift.assign.changeLimitLabel', describeConflict(warning))}
          onPress={() => openSetting(warning)}
        />
      ))}
    </View>
  );
}

function WarningNote({ warnings, canSave, children }) {
  const { t } = useTranslation();
  const [{ title, detail }, ...otherWarnings] = warnings.map(useConflictText().describeConflict);
  const isOnlyConflict = canSave && otherWarnings.length === 0;
  return (
    <Note
      tone="warning"
      title={title}
      message={isOnlyConflict ? t('roster.assign.canStillSave', { detail }) : detail}
    >
      {otherWarnings.map((warning) => (
        <ToneText
          key={warning.detail}
          tone="warning"
          variant="bodyMedium"
          style={styles.otherWarning}
        >
          <ToneText tone="warning" variant="bodyMedium" style={styles.otherTitle}>
            {`${warning.title}. `}
          </ToneText>
          {warning.detail}
        </ToneText>
      ))}
      {children}
    </Note>
  );
}

// Beside a blocking note, the details would leave no room for the options on a small phone.
function WarningTitles({ warnings, children }) {
  const { describeConflict } = useConflictText();
  const titles = warnings.map((warning) => describeConflict(warning).title);
  return (
    <Note tone="warning" title={titles.join(' · ')}>
      {children}
    </Note>
  );
}

/** All warnings of a choice in one note, above its first blocking conflict. `onLeave` precedes going to a setting. */
export function AssignNotes({ context, conflicts, canSave, onReplace, onLeave }) {
  const blockingConflict = conflicts.find(isBlocking);
  // Nothing can be saved during leave, so warnings would only distract.
  const warnings =
    blockingConflict?.code === CONFLICT_CODES.leave
      ? []
      : conflicts.filter((conflict) => !isBlocking(conflict));
  const Warnings = blockingConflict ? WarningTitles : WarningNote;
  return (
    <>
      {warnings.length > 0 && (
        <Warnings warnings={warnings} canSave={canSave}>
          <SettingLinks context={context} warnings={warnings} onLeave={onLeave} />
        </Warnings>
      )}
      {blockingConflict && <BlockingNote conflict={blockingConflict} onReplace={onReplace} />}
    </>
  );
}

const styles = StyleSheet.create({
  replace: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: SPACING.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
  otherWarning: { marginTop: SPACING.xs },
  otherTitle: { fontWeight: '700' },
});
