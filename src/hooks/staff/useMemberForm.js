import { useState } from 'react';

import { toMaxCounts, toShiftLimits } from '../../scheduling/members/shiftLimits';
import { listDatedUpdates, listFieldsNeedingDate } from '../../scheduling/members/termsChanges';
import { normalizePhoneNumber } from '../../utils/phoneNumbers';
import { pickFields } from '../../utils/recordChanges';
import { useRecordForm } from '../api/useRecordForm';
import { useUpdateMember } from './members';

const PLAIN_FIELD_NAMES = [
  'displayName',
  'contract',
  'weeklyHoursTarget',
  'fixedDays',
  'hourlyRate',
  'startDate',
  'endDate',
  'patternId',
  'patternOffsetDays',
  'worksShifts',
  'rowHidden',
];

/** Skills and shift limits are held by id, so that two managers can change different ones. */
function toValues(member) {
  return {
    ...pickFields(member, PLAIN_FIELD_NAMES),
    phone: member.phone ?? '',
    newSkillName: '',
    skillIds: Object.fromEntries(member.skillIds.map((id) => [id, true])),
    shiftLimits: toMaxCounts(member.shiftLimits),
  };
}

/**
 * The `useRecordForm` of a member. A save that may be a correction or a dated change waits as
 * `pendingUpdate` for `confirmUpdate(effectiveDate)`, where null means a correction.
 */
export function useMemberForm(member, { skills, shiftTypes }) {
  const updateMember = useUpdateMember();
  const [pending, setPending] = useState(null);
  // A dated change expects these, so it cannot replace one that another manager has made since.
  const [knownTerms, setKnownTerms] = useState(member.terms);

  function toFields({ displayName, phone, skillIds, shiftLimits, newSkillName, ...values }) {
    return {
      // The name of a member with an account is theirs to change.
      ...(member.userId === null && { displayName: displayName.trim() }),
      ...values,
      phone: normalizePhoneNumber(phone) || null,
      skillIds: skills
        .map(({ id }) => id)
        .filter((id) => skillIds[id])
        .sort(),
      shiftLimits: toShiftLimits(shiftLimits, shiftTypes),
    };
  }

  function submitUpdate(update, options) {
    if (listFieldsNeedingDate(member, update).length > 0) setPending({ update, options });
    else updateMember.mutate(update, options);
  }

  function sendInOrder([update, ...laterUpdates], options) {
    const onSuccess =
      laterUpdates.length > 0 ? () => sendInOrder(laterUpdates, options) : options.onSuccess;
    updateMember.mutate(update, { ...options, onSuccess });
  }

  function confirmUpdate(effectiveDate) {
    const { update, options } = pending;
    setPending(null);
    function handleStaleRecord(error) {
      setKnownTerms(error.current.terms);
      options.errorHandlers.stale_record(error);
    }
    const knownMember = { ...member, terms: knownTerms };
    sendInOrder(effectiveDate ? listDatedUpdates(knownMember, update, effectiveDate) : [update], {
      ...options,
      errorHandlers: { ...options.errorHandlers, stale_record: handleStaleRecord },
    });
  }

  const recordForm = useRecordForm({
    record: member,
    toValues,
    toFields,
    updateMutation: { ...updateMember, mutate: submitUpdate },
  });
  return {
    ...recordForm,
    pendingUpdate: pending?.update,
    confirmUpdate,
    cancelUpdate: () => setPending(null),
  };
}
