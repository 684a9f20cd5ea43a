import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { useTimeFormat } from '../../hooks/useTimeFormat';
import { groupBy } from '../../scheduling/collections';
import { formatTimeZone } from '../../utils/timeZoneOptions';
import { Avatar, ListCard, ListRow, SectionHeader, ShiftIcon } from '../common';
import { ChangeGroup } from './ChangeGroup';
import { CollapsibleList } from './CollapsibleList';

/** What differs from the published version, person by person. Renders nothing without changes. */
export function ChangeList({ context, changes }) {
  const { t } = useTranslation();
  const { formatTimeRange } = useTimeFormat();
  const { shiftChanges, dayNoteChanges, timeZoneChanged } = changes;
  const changeCount = shiftChanges.length + dayNoteChanges.length + Number(timeZoneChanged);
  if (changeCount === 0) return null;

  function describeShiftChange({ date, before, after }) {
    const names = { before: before?.name, after: after?.name };
    if (!before) return { date, tone: 'success', text: t('review.changes.added', names) };
    if (!after) return { date, tone: 'error', text: t('review.changes.removed', names) };
    const hasNewTimes = before.start !== after.start || before.end !== after.end;
    const isSameShift = before.shiftTypeId === after.shiftTypeId || before.name === after.name;
    const text =
      isSameShift && hasNewTimes
        ? t('review.changes.retimed', { ...names, times: formatTimeRange(after.start, after.end) })
        : t('review.changes.replaced', names);
    return { date, tone: 'neutral', text };
  }

  function describeNoteChange({ date, after }) {
    return after
      ? { date, tone: 'neutral', text: t('review.changes.noteText', { text: after }) }
      : { date, tone: 'error', text: t('review.changes.noteRemoved') };
  }

  const memberGroups = [...groupBy(shiftChanges, (change) => change.membershipId)]
    .map(([id, memberChanges]) => ({
      id,
      name: context.membersById.get(id)?.displayName ?? t('review.changes.formerMember'),
      memberChanges,
    }))
    .sort((first, second) => first.name.localeCompare(second.name));

  return (
    <>
      <SectionHeader
        title={t('review.changes.title', { version: context.roster.version })}
        detail={String(changeCount)}
      />
      <ListCard>
        {timeZoneChanged && (
          <ListRow
            leading={<ShiftIcon icon="earth" />}
            title={t('review.changes.timeZone')}
            subtitle={t('review.changes.timeZoneDetail', {
              timeZone: formatTimeZone(context.timeZone),
            })}
          />
        )}
        {memberGroups.length > 0 && (
          <CollapsibleList
            items={memberGroups}
            getKey={({ id }) => id}
            separator={<Divider bold horizontalInset />}
            renderItem={({ name, memberChanges }) => (
              <ChangeGroup
                leading={<Avatar name={name} />}
                title={name}
                lines={memberChanges.map(describeShiftChange)}
              />
            )}
          />
        )}
        {dayNoteChanges.length > 0 && (
          <ChangeGroup
            leading={<ShiftIcon icon="note-text-outline" />}
            title={t('review.changes.dayNotes')}
            lines={dayNoteChanges.map(describeNoteChange)}
          />
        )}
      </ListCard>
    </>
  );
}
