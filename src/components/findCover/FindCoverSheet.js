import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useRosterHistory } from '../../hooks/roster/rosters';
import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { rankCoverCandidates } from '../../scheduling/cover/findCover';
import { getShortNames } from '../../scheduling/shifts/labels';
import { listGridMembers } from '../../scheduling/roster/weekGrid';
import { formatDate } from '../../utils/format/formatDates';
import { CollapsibleList, Note, Sheet, ShiftIcon, Skeleton } from '../common';
import { HistoryErrorNote } from '../review/HistoryErrorNote';
import { CandidateCard } from './CandidateCard';
import { CoverActions } from './CoverActions';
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

/**
 * Ranks who could take the shift in `slot`, with the best fit preselected, and saves the choice.
 * `slot` is a `CoverSlot`; with `isSick`, the sheet opens with sick leave ticked.
 */
export function FindCoverSheet({ context, slot, onDismiss }) {
  const { t } = useTranslation();
  const { formatShiftTimes } = useTimeFormat();
  const historyQuery = useRosterHistory(context.roster.id);
  const [pressedId, setPressedId] = useState(null);
  const { data: history, isFetched } = historyQuery;
  // The ranking waits for the first response, so that the preselection cannot change during a tap.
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
            selectedId={selectedId}
            shortNames={shortNames}
            onDone={onDismiss}
          />
        )
      }
    >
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
