import { useTranslation } from 'react-i18next';

import { useRosterWeek } from '../../hooks/useRosterWeek';
import { Screen } from '../common';
import { PublishedRosterView } from '../roster/PublishedRosterView';

/** Drafts are never cached, so a manager who starts the app offline sees what is published. */
export function OfflineRoster({ publications }) {
  const { t } = useTranslation();
  const week = useRosterWeek(publications.map(({ snapshot }) => snapshot));
  const { version } = publications.find(({ snapshot }) => snapshot === week.roster);
  return (
    <Screen scrollable={false} offlineMessage={t('roster.offlinePublished', { version })}>
      <PublishedRosterView week={week} />
    </Screen>
  );
}
