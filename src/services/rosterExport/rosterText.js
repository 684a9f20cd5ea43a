import { t } from 'i18next';

import { getShortNames } from '../../scheduling/shifts/labels';
import { getDayNote } from '../../scheduling/roster/dayNotes';
import { getAssignedShift } from '../../scheduling/roster/rosterContext';
import { groupBy } from '../../utils/collections';
import { formatLongDate } from '../../utils/format/formatDates';
import { formatHeading, formatPublishedAt } from './exportSource';

function listDayLines({ context, members, timeFormat }, shortNames, date) {
  const entries = members
    .map(({ id }) => ({ name: shortNames.get(id), shift: getAssignedShift(context, id, date) }))
    .filter(({ shift }) => shift)
    .sort(
      ({ shift: first }, { shift: second }) =>
        first.startMinute - second.startMinute ||
        first.shiftType.name.localeCompare(second.shiftType.name),
    );
  const entriesByHeading = groupBy(entries, ({ shift }) =>
    t('share.text.shift', {
      name: shift.shiftType.name,
      times: timeFormat.formatShiftRange(shift),
    }),
  );
  const dayNote = getDayNote(context.roster, date);

  return [
    formatLongDate(date),
    ...[...entriesByHeading].map(
      ([heading, group]) => `${heading}: ${group.map(({ name }) => name).join(', ')}`,
    ),
    entries.length === 0 && t('share.text.noShifts'),
    ...entries.map(
      ({ name, shift }) => shift.note && t('share.text.shiftNote', { name, text: shift.note }),
    ),
    dayNote && t('share.text.note', { text: dayNote }),
  ].filter(Boolean);
}

/**
 * Plain text with one paragraph a day. It uses no markup, because each chat app has its own.
 *
 * @param {import('./exportSource').ExportSource} source
 */
export function buildRosterText(source) {
  const { publication, teamName, dates, members } = source;
  const shortNames = getShortNames(members);
  const headerLines = [
    formatHeading(teamName, dates),
    `${t('share.version', { version: publication.version })} · ${formatPublishedAt(source)}`,
  ];
  return [headerLines, ...dates.map((date) => listDayLines(source, shortNames, date))]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
