import { useTranslation } from 'react-i18next';

import { useConflictText } from '../../hooks/review/useConflictText';
import { useFairnessText } from '../../hooks/review/useFairnessText';
import { getShortNames } from '../../scheduling/shifts/labels';
import { formatDate, formatDateRange } from '../../utils/format/formatDates';
import { Note } from '../common';

/** What prevents an approval, or else what it would add to Review. */
export function ApprovalNotes({ context, preview }) {
  const { t } = useTranslation();
  const { describeConflict, describeIssue } = useConflictText();
  const { describeFlags } = useFairnessText();
  const shortNames = getShortNames(context.members);
  const getShiftName = (shiftTypeId) => context.shiftTypesById.get(shiftTypeId)?.name;
  const addName = (membershipId, text) =>
    t('requests.approval.memberIssue', { name: shortNames.get(membershipId), text });

  function describeDraftConflict({ membershipId, date, shiftTypeId }) {
    if (!membershipId) return t('requests.approval.draftFilled');
    return t(shiftTypeId ? 'requests.approval.draftShift' : 'requests.approval.draftDayOff', {
      name: shortNames.get(membershipId),
      shift: getShiftName(shiftTypeId),
      date: formatDate(date),
    });
  }

  function describeFlagRow(row, message) {
    return describeFlags(row).map((text) => ({ title: addName(row.member.id, text), message }));
  }

  const describersByKind = {
    gap: ({ date, shiftTypeId, skillId, gapCount }) => ({
      title: t(skillId ? 'requests.approval.skillGap' : 'review.issues.gap', {
        shift: getShiftName(shiftTypeId),
        skill: context.skillsById.get(skillId)?.name,
        count: gapCount,
      }),
      message: formatDate(date),
    }),
    warning: (conflict) => {
      const { title, detail } = describeIssue(conflict, shortNames.get(conflict.membershipId));
      return { title, message: detail };
    },
    leaveRequest: ({ membershipId, startDate, endDate }) => ({
      title: t('review.issues.leaveRequest', { name: shortNames.get(membershipId) }),
      message: formatDateRange(startDate, endDate),
    }),
    flag: describeFlagRow,
    historyFlag: (row) => describeFlagRow(row, t('review.fairness.scopes.history')),
  };

  if (preview.draftConflict) {
    const title = t('requests.approval.draftConflict');
    return (
      <Note tone="error" title={title} message={describeDraftConflict(preview.draftConflict)} />
    );
  }
  if (preview.isBlocked) {
    const [conflict] = preview.blockingConflicts;
    return (
      <Note
        tone="error"
        title={addName(conflict.membershipId, describeConflict(conflict).title)}
        message={t('requests.approval.blocked', {
          name: shortNames.get(conflict.membershipId),
          date: formatDate(conflict.date),
        })}
      />
    );
  }

  // The published version and the working copy usually gain the same issues.
  const notesByText = new Map(
    preview.issues
      .flatMap((issue) => describersByKind[issue.kind](issue))
      .map((note) => [`${note.title} ${note.message}`, note]),
  );
  return (
    <>
      {notesByText.size === 0 && (
        <Note tone="success" message={t('requests.approval.noWarnings')} />
      )}
      {[...notesByText].map(([text, note]) => (
        <Note key={text} tone="warning" {...note} />
      ))}
      {preview.isInDraft && <Note tone="muted" message={t('requests.approval.inDraft')} />}
    </>
  );
}
