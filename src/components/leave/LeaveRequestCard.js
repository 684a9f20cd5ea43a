import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useLeaveFacts } from '../../hooks/availability/useLeaveFacts';
import { useMembers } from '../../hooks/staff/members';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { useChangeAnnouncement } from '../../hooks/ui/useChangeAnnouncement';
import { formatLeaveDates, formatLeaveLength } from '../../utils/format/formatAvailability';
import { AnswerableCard, Avatar, Button, ListRow } from '../common';
import { AffectedShiftsNote } from './AffectedShiftsNote';
import { LeaveDecisionButtons } from './LeaveDecisionButtons';
import { BookedDaysFact, ColleaguesFact, LeaveFactsSkeleton, ShiftsFact } from './LeaveFacts';

const ANSWERS_BY_STATUS = {
  approved: { tone: 'success', icon: 'check-circle' },
  declined: { tone: 'error', icon: 'close-circle' },
  closed: { tone: 'muted', icon: 'minus-circle' },
};

/** Never shrinks, so that an answer to this or another card does not move the buttons below it. */
function FactsArea({ children }) {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View
      style={[styles.facts, { minHeight }]}
      onLayout={({ nativeEvent }) => setMinHeight(Math.floor(nativeEvent.layout.height))}
    >
      {children}
    </View>
  );
}

/**
 * A leave request, listed with `useRetainedItems` on a screen that has loaded the members. Approve is
 * enabled only once the card shows what the leave affects. Find cover then appears above it, where a
 * second tap cannot reach.
 */
export function LeaveRequestCard({ entry: listedEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useTeamToday();
  const members = useMembers().data;
  const member = members.find(({ id }) => id === listedEntry.membershipId);
  const { entry, facts, hasFailed, refetch } = useLeaveFacts(listedEntry, member, members);
  const { membershipId, startDate, endDate, type, status } = entry;
  const answer = ANSWERS_BY_STATUS[status] && {
    ...ANSWERS_BY_STATUS[status],
    label: t(`availability.leave.statuses.${status}`),
  };
  useChangeAnnouncement(answer?.label);
  const summaryParts = [
    formatLeaveDates(entry, today),
    t(`availability.leave.typeNames.${type}`),
    formatLeaveLength(entry),
  ];

  function renderFacts() {
    if (hasFailed) return <AffectedShiftsNote hasFailed refetch={refetch} />;
    if (!facts) return <LeaveFactsSkeleton />;
    const needsCover = status === 'approved' && facts.shifts.length > 0;
    return (
      <FactsArea>
        <ShiftsFact shifts={facts.shifts} />
        {needsCover ? (
          <Button
            compact
            icon="account-search-outline"
            onPress={() => navigation.navigate('CoverLeave', { membershipId, startDate, endDate })}
            style={styles.coverButton}
          >
            {t('availability.leave.findCover')}
          </Button>
        ) : (
          <>
            <ColleaguesFact colleagues={facts.colleagues} members={members} />
            <BookedDaysFact entry={entry} count={facts.bookedDayCount} />
          </>
        )}
      </FactsArea>
    );
  }

  return (
    <AnswerableCard
      answer={answer}
      actions={<LeaveDecisionButtons entry={entry} canApprove={facts !== null} />}
    >
      <ListRow
        leading={<Avatar name={member.displayName} />}
        title={member.displayName}
        subtitle={summaryParts.join(' · ')}
        style={styles.summary}
      />
      {renderFacts()}
    </AnswerableCard>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
  facts: { gap: SPACING.sm },
  coverButton: { marginTop: 'auto' },
});
