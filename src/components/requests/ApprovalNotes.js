import { useTranslation } from 'react-i18next';

import { useConflictText } from '../../hooks/review/useConflictText';
import { useFairnessText } from '../../hooks/review/useFairnessText';
import { useSkillGapText } from '../../hooks/review/useSkillGapText';
import { getShortNames } from '../../scheduling/shifts/labels';
import { formatDate, formatDateRange } from '../../utils/format/formatDates';
import { formatList } from '../../utils/format/formatNames';
import { Note } from '../common';

/** What prevents an approval, or else what it would add to Review. */
export function ApprovalNotes({ context, preview }) {
  const { t } = useTranslation();
  const { describeConflict, describeIssue } = useConflictText();
  const { describeFlags } = useFairnessText();
  const { describeShiftSkillGap } = useSkillGapText();
  const shortNames = getShortNames(context.members);
  const getShiftName = (shiftTypeId) => context.shiftTypesById.get(shiftTypeId)?.name;
  const addName = (membershipId, text) =>
    t('requests.approval.memberIssue', { name: shortNames.get(membershipId), text });

  function describeDraftConflict({ membershipId, date, shiftTypeId, hasOtherDetails }) {
    if (!membershipId) return t('requests.approval.draftFilled');
    return t(shiftTypeId ? 'requests.approval.draftShift' : 'requests.approval.draftDayOff', {
      context: hasOtherDetails ? 'details' : undefined,
      name: shortNames.get(membershipId),
      shift: getShiftName(shiftTypeId),
      date: formatDate(date),
    });
  }

  function describeFlagRow(row, message) {
    return describeFlags(row).map((text) => ({ title: addName(row.member.id, text), message }));
  }

  function describeGap(gap) {
    const { date, shiftTypeId, skillId, gapCount, assignedCount } = gap;
    if (!skillId) {
      const title = t('review.issues.gap', { shift: getShiftName(shiftTypeId), count: gapCount });
      return { title, message: formatDate(date) };
    }
    const names = preview.changes
      .filter((change) => change.date === date && change.expectedShiftTypeId === shiftTypeId)
      .filter(({ membershipId }) =>
        context.membersById.get(membershipId).skillIds.includes(skillId),
      )
      .map(({ membershipId }) => shortNames.get(membershipId));
    const onlyHolders = t('requests.approval.onlyHolders', {
      names: formatList(names),
      count: names.length,
    });
    return {
      title: describeShiftSkillGap(context, gap),
      message: assignedCount === 0 ? onlyHolders : formatDate(date),
    };
  }

  function describeFilledGap({ skillId }) {
    return t('requests.approval.fillsSkillGap', { skill: context.skillsById.get(skillId)?.name });
  }

  const describersByKind = {
    gap: describeGap,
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
        <Note
          tone="success"
          message={[
            ...preview.filledSkillGaps.map(describeFilledGap),
            t('requests.approval.noWarnings'),
          ].join('. ')}
        />
      )}
      {[...notesByText].map(([text, note]) => (
        <Note key={text} tone="warning" {...note} />
      ))}
      {preview.isInDraft && <Note tone="muted" message={t('requests.approval.inDraft')} />}
    </>
  );
}
