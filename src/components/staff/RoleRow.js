import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateMember } from '../../hooks/staff/members';
import { buildUpdate } from '../../utils/recordChanges';
import { Button, ListRow, Note, OptionCard, Sheet } from '../common';

const ICONS_BY_ROLE = { staff: 'account-outline', manager: 'shield-account-outline' };

function RoleSheet({ member, members, isSelf, onDismiss }) {
  const { t } = useTranslation();
  const updateMember = useUpdateMember();
  // Until the user chooses, the sheet follows another manager's change.
  const [chosenRole, setChosenRole] = useState(null);
  const role = chosenRole ?? member.role;
  const isLastManager = !members.some(
    (other) => other.id !== member.id && other.active && other.role === 'manager',
  );
  const isChanged = role !== member.role;

  function handleConfirm() {
    updateMember.mutate(
      { id: member.id, ...buildUpdate(member, { role }) },
      { onSuccess: onDismiss },
    );
  }

  return (
    <Sheet
      title={t('staff.role.title')}
      subtitle={member.email}
      onDismiss={onDismiss}
      footer={
        isChanged ? (
          <Button requiresConnection loading={updateMember.isPending} onPress={handleConfirm}>
            {t(`staff.role.confirm.${role}`)}
          </Button>
        ) : (
          <Button onPress={onDismiss}>{t('common.done')}</Button>
        )
      }
    >
      {Object.entries(ICONS_BY_ROLE).map(([value, icon]) => (
        <OptionCard
          key={value}
          icon={icon}
          title={t(`teams.roles.${value}`)}
          subtitle={t(`staff.role.descriptions.${value}`)}
          selected={value === role}
          disabled={isLastManager && value !== member.role}
          onPress={() => setChosenRole(value)}
        />
      ))}
      {isLastManager && <Note message={t('staff.role.lastManager')} />}
      {isSelf && isChanged && <Note tone="warning" message={t('staff.role.selfDemotion')} />}
    </Sheet>
  );
}

/** A role is saved by its own button, not with the member's form, because it grants or ends access. */
export function RoleRow(sheetProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={ICONS_BY_ROLE.manager}
        title={t('staff.role.title')}
        subtitle={t(`teams.roles.${sheetProps.member.role}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RoleSheet {...sheetProps} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
