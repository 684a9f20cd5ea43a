import { useTranslation } from 'react-i18next';

import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { Avatar, ListCard, ListRow, Pill, SectionHeader } from '../common';

/** Everyone who works during one of the user's shifts, with the user first. */
export function ShiftMembers({ shift }) {
  const { t } = useTranslation();
  const { formatShiftRange } = useTimeFormat();
  const { colleagues, publication, team } = shift;
  const ownMember = {
    ...publication.snapshot.members.find(({ id }) => id === team.membershipId),
    shift,
  };
  const members = [ownMember, ...colleagues];

  return (
    <>
      <SectionHeader
        title={t('myShifts.detail.members')}
        detail={t('myShifts.detail.memberCount', { count: members.length })}
      />
      <ListCard>
        {members.map((member) => (
          <ListRow
            key={member.id}
            leading={<Avatar name={member.displayName} />}
            title={member.displayName}
            subtitle={`${member.shift.shiftType.name} · ${formatShiftRange(member.shift)}`}
            titleAccessory={
              member === ownMember && <Pill tone="primary" label={t('roster.day.you')} />
            }
          />
        ))}
      </ListCard>
    </>
  );
}
