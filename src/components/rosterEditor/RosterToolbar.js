import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { useRosterEditor } from '../../hooks/rosterEditor/useRosterEditor';
import { useRequestCount } from '../../hooks/requests/useRequestCount';
import { Pill } from '../common';
import { ViewSwitch } from '../roster/ViewSwitch';
import { RosterStatusPill } from './RosterStatusPill';

function AcknowledgmentsPill({ roster: { publicationId, acknowledgedCount, recipientCount } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Pill
      tone="primary"
      icon="check-all"
      label={`${acknowledgedCount}/${recipientCount}`}
      aria-label={t('acknowledgments.progress', { acknowledgedCount, recipientCount })}
      onPress={() => navigation.navigate('Acknowledgments', { publicationId })}
      style={styles.pill}
    />
  );
}

function RequestsPill() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useRequestCount();
  if (count === 0) return null;
  return (
    <Pill
      tone="error"
      icon="inbox-outline"
      label={String(count)}
      aria-label={t('inbox.button', { count })}
      onPress={() => navigation.navigate('Requests')}
      style={styles.pill}
    />
  );
}

/**
 * The status chips and the view switch. The line never wraps, so that an edit does not move the grid
 * under a finger: the switch shrinks to icons first, and then the chips scroll.
 */
export const RosterToolbar = memo(function RosterToolbar({ roster, mode, onViewChange }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { saveError, retrySave } = useRosterEditor(roster.id);
  const [chipsWidth, setChipsWidth] = useState(0);
  const { status, version, changeCount } = roster;
  const showsLinks = mode !== 'quickAssign';

  return (
    <View style={styles.toolbar}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={(contentWidth) => setChipsWidth(contentWidth)}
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
        {showsLinks && version > 0 && <AcknowledgmentsPill roster={roster} />}
        {showsLinks && <RequestsPill />}
      </ScrollView>
      {showsLinks && (
        <ViewSwitch
          view={mode}
          weekCount={roster.weeks}
          availableWidth={width - chipsWidth - SPACING.sm}
          onViewChange={onViewChange}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    height: SIZES.touchTarget,
    marginVertical: -SPACING.xxs,
    paddingRight: SPACING.sm,
  },
  chips: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  pill: { paddingHorizontal: SPACING.sm },
});
