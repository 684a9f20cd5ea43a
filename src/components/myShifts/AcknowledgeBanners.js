import { useTranslation } from 'react-i18next';

import { useRetainedItems } from '../../hooks/ui/useRetainedItems';
import { listUnacknowledgedPublications } from '../../scheduling/publications/personalSchedule';
import { AnswerArea } from '../common';
import { AcknowledgeBanner } from './AcknowledgeBanner';

/** An acknowledged banner keeps its height, so that a second tap cannot acknowledge the next one. */
function BannerList({ pendingBanners, showsTeam }) {
  const { t } = useTranslation();
  const answer = { tone: 'success', icon: 'check', label: t('myShifts.banner.acknowledged') };

  return useRetainedItems(pendingBanners).map(({ id, isDeleted, publication, team }) => (
    <AnswerArea key={id} answer={isDeleted && answer}>
      <AcknowledgeBanner publication={publication} team={team} showsTeam={showsTeam} />
    </AnswerArea>
  ));
}

/** A banner for each roster of `teams` that awaits acknowledgment. They all go with the last one. */
export function AcknowledgeBanners({ teams, showsTeam }) {
  const pendingBanners = teams.flatMap(({ team, publications }) =>
    listUnacknowledgedPublications({ team, publications }).map((publication) => ({
      id: publication.rosterId,
      publication,
      team,
    })),
  );
  if (pendingBanners.length === 0) return null;
  // The list starts again when the user changes which teams it covers.
  const scope = teams.map(({ team }) => team.id).join();
  return <BannerList key={scope} pendingBanners={pendingBanners} showsTeam={showsTeam} />;
}
