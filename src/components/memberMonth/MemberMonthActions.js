import { useTranslation } from 'react-i18next';

import { useUndo } from '../../hooks/rosterEditor/useUndo';
import { usePhoneActions } from '../../hooks/staff/usePhoneActions';
import { listAssignedShifts } from '../../scheduling/roster/rosterContext';
import { listWeekDates } from '../../scheduling/roster/rosterPeriods';
import { getFirstName } from '../../scheduling/shifts/labels';
import { formatDateRange } from '../../utils/format/formatDates';
import { IconButton, OverflowMenu } from '../common';

/** The header's Call button, for a member with a phone number, and its menu. */
export function MemberMonthActions({ context, member, onOpenDetails, onClear }) {
  const { t } = useTranslation();
  const { callPhone, messagePhone } = usePhoneActions();
  const { canUndo, undoEdit } = useUndo(context);
  const { phone } = member;
  const name = getFirstName(member.displayName);

  function buildClearItem(_, weekIndex) {
    const dates = listWeekDates(context.roster, weekIndex);
    return {
      icon: 'eraser',
      title: t('memberMonth.clear', { dates: formatDateRange(dates[0], dates.at(-1)) }),
      requiresConnection: true,
      disabled: listAssignedShifts(context, member.id, dates).length === 0,
      onPress: () => onClear(dates),
    };
  }

  const items = [
    { icon: 'account-outline', title: t('memberMonth.details'), onPress: onOpenDetails },
    phone && {
      icon: 'message-outline',
      title: t('memberMonth.message', { name }),
      onPress: () => messagePhone(phone),
    },
    {
      icon: 'undo',
      title: t('memberMonth.undo'),
      requiresConnection: true,
      disabled: !canUndo,
      onPress: undoEdit,
    },
    ...Array.from({ length: context.roster.weeks }, buildClearItem),
  ];

  return (
    <>
      {phone && (
        <IconButton
          icon="phone-outline"
          label={t('memberMonth.call', { name })}
          onPress={() => callPhone(phone)}
        />
      )}
      <OverflowMenu title={member.displayName} items={items} />
    </>
  );
}
