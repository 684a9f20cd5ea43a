// The fields of a member that can change from a date, and their history.
import { isEqual, pickFields } from '../../utils/recordChanges';
import { getTermsOnDate } from '../hours/contracts';

const HAS_VALUE_BY_FIELD = {
  weeklyHoursTarget: (member) => member.weeklyHoursTarget > 0,
  // A target is spread over the fixed days, so with one, "any day" is a value too.
  fixedDays: (member) => member.fixedDays.length > 0 || member.weeklyHoursTarget > 0,
  hourlyRate: (member) => member.hourlyRate !== null,
};

const DATED_FIELDS = Object.keys(HAS_VALUE_BY_FIELD);

/** Returns the fields of `update` that replace a value under which published shifts were worked. */
export function listFieldsNeedingDate(member, update) {
  if (!member.hasPublishedShifts) return [];
  return DATED_FIELDS.filter((field) => field in update && HAS_VALUE_BY_FIELD[field](member));
}

/**
 * Returns the requests that apply `update` from `effectiveDate`. A first value is sent before them
 * without a date, because it holds for the past too.
 */
export function listDatedUpdates(member, { id, expected, ...values }, effectiveDate) {
  const datedFields = listFieldsNeedingDate(member, values);
  const isFirstValue = (field) => DATED_FIELDS.includes(field) && !datedFields.includes(field);
  const pickUpdate = (fields) => ({
    id,
    ...pickFields(values, fields),
    expected: pickFields(expected, fields),
  });
  const firstFields = Object.keys(values).filter(isFirstValue);
  const otherFields = Object.keys(values).filter((field) => !isFirstValue(field));
  const replacedValues = pickFields(getTermsOnDate(member, effectiveDate), datedFields);
  const update = pickUpdate(otherFields);
  const datedUpdate = {
    ...update,
    effectiveDate,
    expected: { ...update.expected, ...replacedValues },
  };
  return firstFields.length > 0 ? [pickUpdate(firstFields), datedUpdate] : [datedUpdate];
}

/** Returns `{ effectiveDate, before, after }` for each change, latest first, with only its fields. */
export function listTermsChanges({ terms }) {
  return terms
    .slice(1)
    .map((entry, index) => {
      const fields = DATED_FIELDS.filter((field) => !isEqual(entry[field], terms[index][field]));
      return {
        effectiveDate: entry.effectiveDate,
        before: pickFields(terms[index], fields),
        after: pickFields(entry, fields),
      };
    })
    .reverse();
}

/** Returns the first date on which all `fields` had today's values, unless they always had them. */
export function findEarliestEffectiveDate(member, fields, today) {
  return listTermsChanges(member).find(
    ({ effectiveDate, after }) => effectiveDate <= today && fields.some((field) => field in after),
  )?.effectiveDate;
}
