import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { useShiftText } from '../../hooks/myShifts/useShiftText';
import { groupBy } from '../../utils/collections';
import { formatTimeZone } from '../../utils/time/timeZoneOptions';
import { Avatar, CollapsibleList, ListCard, ListRow, SectionHeader, ShiftIcon } from '../common';
import { ChangeGroup } from './ChangeGroup';

const TONES_BY_KIND = {
  added: 'success',
  removed: 'error',
  retimed: 'neutral',
  redefined: 'neutral',
  replaced: 'neutral',
  break_changed: 'neutral',
  note_changed: 'neutral',
};

/** What differs from the published version, person by person. Renders nothing without changes. */
export function ChangeList({ context, changes }) {
  const { t } = useTranslation();
  const { describeChange } = useShiftText();
  const { shiftChanges, dayNoteChanges, timeZoneChanged } = changes;
  const changeCount = shiftChanges.length + dayNoteChanges.length + Number(timeZoneChanged);
  if (changeCount === 0) return null;

  function describeShiftChange(change) {
    return { date: change.date, text: describeChange(change), tone: TONES_BY_KIND[change.kind] };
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
