import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnlinkMember } from '../../hooks/staff/members';
import { showToast } from '../../services/toast';
import { listLinkCandidates } from '../../utils/names/nameMatching';
import { ConfirmDialog, OverflowMenu } from '../common';
import { LinkSheet } from './LinkSheet';
import { DeleteMemberDialog, RemoveMemberDialog } from './MemberExitDialogs';

/** Link, Unlink, Remove and Delete. Managers end their own membership on the Team tab. */
export function MembershipMenu({ member, members, isSelf }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unlinkMember = useUnlinkMember();
  const [dialog, setDialog] = useState(null);
  const handleDismiss = () => setDialog(null);
  const { id, displayName: name, email, linked } = member;
  const canLinkToName = useMemo(
    () => member.userId !== null && listLinkCandidates(member, members).length > 0,
    [member, members],
  );

  function handleUnlinked() {
    handleDismiss();
    showToast({ type: 'success', message: t('staff.unlink.done', { name }) });
  }

  const items = [
    canLinkToName && {
      icon: 'link-variant',
      title: t('staff.link.toName.title'),
      subtitle: t('staff.link.toName.purpose'),
      requiresConnection: true,
      onPress: () => setDialog('link'),
    },
    linked && {
      icon: 'link-variant-off',
      title: t('staff.unlink.title'),
      subtitle: email,
      requiresConnection: true,
      onPress: () => setDialog('unlink'),
    },
    !isSelf && {
      icon: 'account-remove-outline',
      title: t('staff.remove.title'),
      destructive: true,
      requiresConnection: true,
      onPress: () => setDialog('remove'),
    },
    member.deletable && {
      icon: 'trash-can-outline',
      title: t('staff.delete.title'),
      subtitle: t('staff.delete.purpose'),
      destructive: true,
      requiresConnection: true,
      onPress: () => setDialog('delete'),
    },
  ];

  return (
    <>
      {items.some(Boolean) && <OverflowMenu title={name} items={items} />}
      {dialog === 'link' && (
        <LinkSheet
          member={member}
          members={members}
          // The name-only entry survives a link, so the screen continues with that one.
          onLinked={(linkedMember) => navigation.setParams({ membershipId: linkedMember.id })}
          onDismiss={handleDismiss}
        />
      )}
      <ConfirmDialog
        visible={dialog === 'unlink' && linked}
        requiresConnection
        title={t('staff.unlink.confirmTitle')}
        message={t('staff.unlink.confirmMessage', { email })}
        confirmLabel={t('staff.unlink.confirm')}
        loading={unlinkMember.isPending}
        onConfirm={() => unlinkMember.mutate(id, { onSuccess: handleUnlinked })}
        onDismiss={handleDismiss}
      />
      {dialog === 'remove' && (
        <RemoveMemberDialog action="remove" member={member} onDismiss={handleDismiss} />
      )}
      {dialog === 'delete' && <DeleteMemberDialog member={member} onDismiss={handleDismiss} />}
    </>
  );
}
