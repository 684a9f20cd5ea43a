import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { Button } from '../common';
import { LeaveEditorSheet } from './LeaveEditorSheet';
import { LeaveRequestSheet } from './LeaveRequestSheet';

/** A manager records leave; staff request it. */
export function AddLeaveButton({ membershipId, onOpen }) {
  const { t } = useTranslation();
  const isManager = useSelectedTeam().role === 'manager';
  const [isOpen, setIsOpen] = useState(false);
  const LeaveSheet = isManager ? LeaveEditorSheet : LeaveRequestSheet;

  function handlePress() {
    setIsOpen(true);
    onOpen();
  }

  return (
    <>
      <Button requiresConnection icon="plus" onPress={handlePress}>
        {isManager ? t('availability.leave.add') : t('availability.leave.request')}
      </Button>
      {isOpen && <LeaveSheet membershipId={membershipId} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
