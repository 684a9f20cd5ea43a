import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useRosterHistory } from '../../hooks/roster/rosters';
import { useTeam } from '../../hooks/teams/teams';
import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { listCover } from '../../scheduling/cover/cover';
import { rankCoverCandidates } from '../../scheduling/cover/findCover';
import { getShortNames } from '../../scheduling/shifts/labels';
import { listGridMembers } from '../../scheduling/roster/weekGrid';
import { formatDate } from '../../utils/format/formatDates';
import { CollapsibleList, Note, Sheet, ShiftIcon, Skeleton } from '../common';
import { HistoryErrorNote } from '../review/HistoryErrorNote';
import { CandidateCard } from './CandidateCard';
import { CoverActions } from './CoverActions';
import { CoverNotes } from './CoverNotes';
import { UnavailableMembers } from './UnavailableMembers';

function CandidateList({ ranking, shiftType, selectedId, onSelect }) {
  const { t } = useTranslation();
  const { duty, candidates, unavailable } = ranking;

  return (
    <>
      {candidates.length === 0 ? (
        <Note
          tone="warning"
          title={t('findCover.emptyTitle')}
          message={t('findCover.emptyMessage')}
        />
      ) : (
        <View role="radiogroup" aria-label={t('findCover.candidates')} style={styles.candidates}>
          <CollapsibleList
            items={candidates}
            getKey={({ member }) => member.id}
            renderItem={(candidate, index) => (
              <CandidateCard
                candidate={candidate}
                duty={duty}
                shiftType={shiftType}
                isFirst={index === 0}
                selected={candidate.member.id === selectedId}
                onPress={() => onSelect(candidate.member.id)}
              />
            )}
          />
        </View>
      )}
      {unavailable.length > 0 && <UnavailableMembers entries={unavailable} />}
    </>
  );
}

/** Returns the team's quota if staff see a version of `roster` that cannot be replaced this month. */
function findUsedQuota(roster, team) {
  const isUsed = team?.quota?.limit > 0 && team.quota.usedCount >= team.quota.limit;
  return isUsed && roster.version > 0 ? team.quota : null;
}

/**
 * Ranks who could take the shift in `slot`, with the best fit preselected, and saves the choice.
 * `slot` is a `CoverSlot`; with `isSick`, the sheet opens with sick leave ticked.
 */
export function FindCoverSheet({ context, slot, onDismiss }) {
  const { t } = useTranslation();
  const { formatShiftTimes } = useTimeFormat();
  const historyQuery = useRosterHistory(context.roster.id);
  const teamQuery = useTeam();
  const [pressedId, setPressedId] = useState(null);
  const history = historyQuery.data;
  const isFetched = historyQuery.isFetched && teamQuery.isFetched;
  // The ranking waits for the first responses, so that nothing moves or changes during a tap.
  const ranking = useMemo(
    () => (isFetched ? rankCoverCandidates(context, history, slot) : null),
    [context, history, isFetched, slot],
  );
  const shortNames = useMemo(
    () => getShortNames(listGridMembers(context, context.dates)),
    [context],
  );

  const shiftType = context.shiftTypesById.get(slot.shiftTypeId);
  const holderName = shortNames.get(slot.membershipId);
  const usedQuota = findUsedQuota(context.roster, teamQuery.data);
  const gapCover = slot.membershipId
    ? null
    : listCover(context, [slot.date]).find(({ shiftTypeId }) => shiftTypeId === slot.shiftTypeId);
  const candidateIds = ranking?.candidates.map(({ member }) => member.id) ?? [];
  const selectedId = candidateIds.includes(pressedId) ? pressedId : candidateIds[0];

  return (
    <Sheet
      title={
        holderName
          ? t('findCover.titleForHolder', { name: holderName, shift: shiftType.name })
          : t('findCover.titleForGap', { shift: shiftType.name })
      }
      subtitle={`${formatDate(slot.date)}, ${formatShiftTimes(shiftType, slot.date)}`}
      leading={<ShiftIcon shiftType={shiftType} />}
      onDismiss={onDismiss}
      footer={
        ranking && (
          <CoverActions
            context={context}
            slot={slot}
            gapCover={gapCover}
            offersMessage={Boolean(usedQuota)}
            selectedId={selectedId}
            shortNames={shortNames}
            onDone={onDismiss}
          />
        )
      }
    >
      <CoverNotes gapCover={gapCover} usedQuota={usedQuota} />
      {isFetched && !history && <HistoryErrorNote historyQuery={historyQuery} />}
      {ranking ? (
        <CandidateList
          ranking={ranking}
          shiftType={shiftType}
          selectedId={selectedId}
          onSelect={setPressedId}
        />
      ) : (
        <Skeleton rowCount={3} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  candidates: { gap: SPACING.sm },
});
