import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { useRosterEditor } from '../../hooks/rosterEditor/useRosterEditor';
import { useShiftRequests } from '../../hooks/requests/shiftRequests';
import { isAwaitingApproval } from '../../scheduling/requests/shiftRequests';
import { Pill } from '../common';
import { RosterStatusPill } from './RosterStatusPill';

function PublicationPills({ roster }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, version, publicationId, acknowledgedCount, recipientCount } = roster;
  return (
    <>
      {status === 'draft' && <Pill label={t('roster.status.staffSee', { version })} />}
      <Pill
        tone="primary"
        icon="check-all"
        label={`${acknowledgedCount}/${recipientCount}`}
        aria-label={t('acknowledgments.progress', { acknowledgedCount, recipientCount })}
        onPress={() => navigation.navigate('Acknowledgments', { publicationId })}
      />
    </>
  );
}

function ShiftRequestsPill() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: shiftRequests = [] } = useShiftRequests();
  const count = shiftRequests.filter(isAwaitingApproval).length;
  if (count === 0) return null;
  return (
    <Pill
      tone="error"
      icon="swap-horizontal"
      label={String(count)}
      aria-label={t('roster.status.requests', { count })}
      onPress={() => navigation.navigate('ShiftRequests')}
    />
  );
}

/** One line that scrolls and never wraps, so that an edit does not move the grid under a finger. */
export function StatusChips({ roster, showsLinks }) {
  const { t } = useTranslation();
  const { saveError, retrySave } = useRosterEditor(roster.id);
  const { status, version, changeCount } = roster;

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.line}
      contentContainerStyle={styles.chips}
    >
      {saveError ? (
        <Pill
          tone="error"
          icon="refresh"
          label={t('roster.status.notSaved')}
          onPress={() => retrySave()}
        />
      ) : (
        <RosterStatusPill status={status} version={version} changeCount={changeCount} />
      )}
      {showsLinks && version > 0 && <PublicationPills roster={roster} />}
      {showsLinks && <ShiftRequestsPill />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 0, flexShrink: 0, marginVertical: -SPACING.xxs },
  chips: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xs + SPACING.xxs,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
});
