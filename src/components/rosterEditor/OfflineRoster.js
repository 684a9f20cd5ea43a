import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useRosterWeek } from '../../hooks/roster/useRosterWeek';
import { Screen } from '../common';
import { PublishedRosterView } from '../roster/PublishedRosterView';
import { UnsavedEditsNotice } from './unsavedEdits/UnsavedEditsNotice';

/** Drafts are never cached, so `publication` stands in for one that cannot be loaded. */
export function OfflinePublication({ publication, week }) {
  const { t } = useTranslation();
  const { version, snapshot } = publication;
  return (
    <Screen scrollable={false} offlineMessage={t('roster.offlinePublished', { version })}>
      <UnsavedEditsNotice style={styles.notice} />
      <PublishedRosterView publication={publication} week={{ ...week, roster: snapshot }} />
    </Screen>
  );
}

/** The Roster tab after a start without a network, when not even the list of rosters is known. */
export function OfflineRoster({ publications }) {
  const week = useRosterWeek(publications.map(({ snapshot }) => snapshot));
  const publication = publications.find(({ snapshot }) => snapshot === week.roster);
  return <OfflinePublication publication={publication} week={week} />;
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
