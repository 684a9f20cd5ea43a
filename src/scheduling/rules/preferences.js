// A preference is a date that a member would like or would rather not work. It never warns.
import { findLeaveOnDate, matchesDateEntry } from './conflictRules';

/**
 * @typedef {object} Preference
 * @property {string} membershipId
 * @property {string} date
 * @property {'preferred' | 'undesired'} kind
 * @property {string[]} shiftTypeIds Empty means any shift.
 * @property {import('../../services/api/schema').Leave} [leaveEntry] The request that it stands for.
 */

/**
 * Each day of an unanswered leave request counts as `undesired`, in place of that date's entries. A
 * day of approved leave has no preference.
 *
 * @returns {Preference[]}
 */
export function listPreferences({ member, dateAvailability, leave }, dates) {
  return dates.flatMap((date) => {
    if (findLeaveOnDate(leave, date)) return [];
    const leaveEntry = findLeaveOnDate(leave, date, 'requested');
    if (leaveEntry) {
      return [{ membershipId: member.id, date, kind: 'undesired', shiftTypeIds: [], leaveEntry }];
    }
    return dateAvailability.filter((entry) => entry.date === date && entry.kind !== 'unavailable');
  });
}

/** `shift` is what the member works on the preference's date, or null. */
export function isPreferenceMet(preference, shift) {
  const isMatched = shift !== null && matchesDateEntry(shift, preference);
  return isMatched === (preference.kind === 'preferred');
}
