import { t } from 'i18next';

import { getShortNames } from '../../scheduling/shifts/labels';
import { getDayNote } from '../../scheduling/roster/dayNotes';
import { listShiftMembers } from '../../scheduling/roster/rosterContext';
import { sortShiftTypes } from '../../scheduling/shifts/shifts';
import { formatLongDate } from '../../utils/format/formatDates';
import { formatHeading, formatPublishedAt } from './exportSource';

function listShiftLines({ context, members, timeFormat }, shortNames, date) {
  return sortShiftTypes(context.shiftTypes).flatMap(({ id, name, start, end }) => {
    const shiftMembers = listShiftMembers({ ...context, members }, context.getShift(date, id));
    if (shiftMembers.length === 0) return [];
    return t('share.text.shift', {
      name,
      times: timeFormat.formatTimeRange(start, end),
      people: shiftMembers.map((member) => shortNames.get(member.id)).join(', '),
    });
  });
}

function listDayLines(source, shortNames, date) {
  const shiftLines = listShiftLines(source, shortNames, date);
  const note = getDayNote(source.context.roster, date);
  const lines = [formatLongDate(date), ...shiftLines];
  if (shiftLines.length === 0) lines.push(t('share.text.noShifts'));
  if (note) lines.push(t('share.text.note', { text: note }));
  return lines;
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
