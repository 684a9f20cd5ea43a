import { useTranslation } from 'react-i18next';

import { Avatar, ListCard, ListRow, Pill, SectionHeader } from '../common';

/** Everyone on one of the user's shifts, with the user first. */
export function ShiftMembers({ shift: { colleagues, publication, team } }) {
  const { t } = useTranslation();
  const ownMember = publication.snapshot.members.find(({ id }) => id === team.membershipId);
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
            trailing={member === ownMember && <Pill tone="primary" label={t('roster.day.you')} />}
          />
        ))}
      </ListCard>
    </>
  );
}
