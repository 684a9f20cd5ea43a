// Recognises the column headings of a pasted table.
import { getSearchKey } from './nameMatching';

const JOB_HEADING_PATTERN =
  /^(main|primary)?(job(title|role)?|role|position|department|dept)s?\d*$/;

/** The headings that preselect each role, best first, in lower case without spaces or punctuation. */
export const HEADING_PATTERNS = {
  name: [
    /^(first|fore|given)names?$/,
    /^(full|staff|employee)?s?names?$/,
    /^(first|employees?|person|staff(list|members?)?|teammembers?)$/,
  ],
  surname: [/^(last|family|sur)names?$/, /^last$/],
  hours: [/^(weekly|contract(ed)?|target)*(hours|hrs)(weekly|(a|per)?(week|wk)|pw)?$/],
  skill: [
    JOB_HEADING_PATTERN,
    /^(main|primary|second(ary)?|other|extra|additional)?(skill|role|qualification)s?(set)?\d*$/,
  ],
  contract: [/^(contract|employment)(type|status)?$/, /^(ftpt|ptft|full(time)?(or)?parttime)$/],
  rate: [
    /^(hourly|pay|basic)*rate(ofpay)?((an|per)?(hour|hr|h)|ph)?$/,
    /^hourly(pay|wage)?$/,
    /^(pay|wage)?perhour$/,
  ],
  phone: [
    /^(mobile|mob|cell)(phone)?(no|number)?$/,
    /^(phone|tel(ephone)?|contact(?=n))(no|number)?$/,
  ],
};

export function matchesHeading(cell, pattern) {
  return pattern.test(getSearchKey(cell).replaceAll(' ', ''));
}

export function isHeading(cell) {
  return Object.values(HEADING_PATTERNS)
    .flat()
    .some((pattern) => matchesHeading(cell, pattern));
}

export function isNameHeading(cell) {
  return /name/i.test(cell) && isHeading(cell);
}

export function isJobHeading(cell = '') {
  return matchesHeading(cell, JOB_HEADING_PATTERN);
}
