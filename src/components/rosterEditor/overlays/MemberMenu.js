import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { listAssignedShifts } from '../../../scheduling/roster/rosterContext';
import { ActionSheet, Avatar } from '../../common';

/** What a row's name offers on a long press, or on a tap in Quick assign. */
export function MemberMenu({ context, dates, member, onClear, onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = [
    {
      icon: 'account-outline',
      title: t('roster.actions.memberDetails'),
      onPress: () => navigation.navigate('StaffDetail', { membershipId: member.id }),
    },
    {
      icon: 'eraser',
      title: t('roster.clear.row'),
      requiresConnection: true,
      disabled: listAssignedShifts(context, member.id, dates).length === 0,
      onPress: onClear,
    },
  ];
  return (
    <ActionSheet
      title={member.displayName}
      leading={<Avatar name={member.displayName} />}
      items={items}
      onDismiss={onDismiss}
    />
  );
}
