import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useConflictText } from '../../../hooks/review/useConflictText';
import { findSettingRoute } from '../../review/ConflictRow';
import { CONFLICT_CODES } from '../../../scheduling/rules/conflictRules';
import { isBlocking } from '../../../scheduling/rules/conflicts';
import { groupBy } from '../../../utils/collections';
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

/** A link to the setting of each limit that `warnings` break. */
function SettingLinks({ context, warnings, onLeave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeConflict } = useConflictText();
  const links = [...groupBy(warnings, ({ code }) => code).values()]
    .map(([warning]) => ({
      title: describeConflict(warning).title,
      route: findSettingRoute(warning, context.membersById.get(warning.membershipId)),
    }))
    .filter(({ route }) => route);
  if (links.length === 0) return null;

  function openSetting(route) {
    onLeave?.();
    navigation.navigate(...route);
  }

  return (
    <View style={styles.links}>
      {links.map(({ title, route }) => (
        <Pill
          key={title}
          icon="tune-variant"
          label={warnings.length > 1 ? title : t('shift.assign.changeLimit')}
          aria-label={t('shift.assign.changeLimitLabel', { title })}
          onPress={() => openSetting(route)}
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
function WarningTitles({ warnings, skillWarning, children }) {
  const { describeConflict } = useConflictText();
  const titles = warnings.map((warning) => describeConflict(warning).title);
  return (
    <Note tone="warning" title={[skillWarning, ...titles].filter(Boolean).join(' · ')}>
      {children}
    </Note>
  );
}

/**
 * All warnings of a choice in one note, above its first blocking conflict. `skillWarning` is about the
 * shift that a double booking would replace. `onLeave` is called before a link opens a setting.
 */
export function AssignNotes({ context, conflicts, skillWarning, canSave, onReplace, onLeave }) {
  const blockingConflict = conflicts.find(isBlocking);
  // Nothing can be saved during leave, so warnings would only distract.
  const warnings =
    blockingConflict?.code === CONFLICT_CODES.leave
      ? []
      : conflicts.filter((conflict) => !isBlocking(conflict));
  const Warnings = blockingConflict ? WarningTitles : WarningNote;
  return (
    <>
      {(warnings.length > 0 || skillWarning) && (
        <Warnings warnings={warnings} skillWarning={skillWarning} canSave={canSave}>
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
