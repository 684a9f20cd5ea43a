import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { CollapsibleList, Note, Skeleton } from '../common';
import { HistoryErrorNote } from '../review/HistoryErrorNote';
import { CandidateCard } from './CandidateCard';
import { CoverNotes } from './CoverNotes';
import { UnavailableMembers } from './UnavailableMembers';

function CandidateList({ choice }) {
  const { t } = useTranslation();
  const { candidates } = choice.ranking;
  if (candidates.length === 0) {
    return (
      <Note
        tone="warning"
        title={t('findCover.emptyTitle')}
        message={t('findCover.emptyMessage')}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={t('findCover.candidates')} style={styles.candidates}>
      <CollapsibleList
        items={candidates}
        getKey={({ member }) => member.id}
        renderItem={(candidate, index) => (
          <CandidateCard choice={choice} candidate={candidate} isFirst={index === 0} />
        )}
      />
    </View>
  );
}

/** The ranked candidates of `choice`, which is from `useCoverChoice`, below what a manager must know. */
export function CoverOptions({ choice }) {
  const { ranking, historyQuery, shift, gapCover, usedQuota } = choice;
  return (
    <>
      <CoverNotes shift={shift} gapCover={gapCover} usedQuota={usedQuota} />
      {ranking && !historyQuery.data && <HistoryErrorNote historyQuery={historyQuery} />}
      {ranking ? <CandidateList choice={choice} /> : <Skeleton rowCount={3} />}
      {ranking?.unavailable.length > 0 && <UnavailableMembers entries={ranking.unavailable} />}
    </>
  );
}

const styles = StyleSheet.create({
  candidates: { gap: SPACING.sm },
});
