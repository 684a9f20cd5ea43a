import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { CollapsibleList, ListCard, Note } from '../common';
import { ConflictRow } from './ConflictRow';
import { GapRow } from './GapRow';
import { LeaveRequestRow } from './LeaveRequestRow';

/**
 * Blocking conflicts, gaps, warnings and leave requests. Each kind collapses separately, so that
 * many gaps never hide a warning. `onOpenCell` receives `date` with `membershipId` or `shiftTypeId`.
 */
export function IssueList({ context, review, shortNames, onOpenCell, onOpenMember }) {
  const { t } = useTranslation();

  function renderConflict(conflict) {
    const { membershipId, date } = conflict;
    return (
      <ConflictRow
        conflict={conflict}
        member={context.membersById.get(membershipId)}
        memberName={shortNames.get(membershipId)}
        onPress={() => onOpenCell({ date, membershipId })}
      />
    );
  }

  function renderGap(gap) {
    const { date, shiftTypeId } = gap;
    return <GapRow context={context} gap={gap} onPress={() => onOpenCell({ date, shiftTypeId })} />;
  }

  function renderLeaveRequest(request) {
    return (
      <LeaveRequestRow
        request={request}
        memberName={shortNames.get(request.membershipId)}
        onPress={() => onOpenMember(request.membershipId)}
      />
    );
  }

  const groups = [
    { key: 'blocking', items: review.blockingConflicts, renderItem: renderConflict },
    { key: 'gaps', items: review.gaps, renderItem: renderGap },
    { key: 'warnings', items: review.warnings, renderItem: renderConflict },
    { key: 'leaveRequests', items: review.leaveRequests, renderItem: renderLeaveRequest },
  ].filter(({ items }) => items.length > 0);
  const isRosterEmpty = context.assignments.length === 0;

  return (
    <>
      {isRosterEmpty && (
        <Note title={t('review.issues.emptyTitle')} message={t('review.issues.emptyMessage')} />
      )}
      {!isRosterEmpty && groups.length === 0 && (
        <Note tone="success" title={t('review.issues.none')} />
      )}
      {groups.length > 0 && (
        <ListCard>
          {groups.map(({ key, items, renderItem }) => (
            <CollapsibleList
              key={key}
              items={items}
              getKey={(_, index) => index}
              renderItem={renderItem}
              separator={<Divider bold horizontalInset />}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
