import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { Button } from '../common';
import { LeaveEditorSheet } from './LeaveEditorSheet';
import { LeaveRequestSheet } from './LeaveRequestSheet';

/** A manager records leave; staff request it. */
export function AddLeaveButton(sheetProps) {
  const { t } = useTranslation();
  const isManager = useSelectedTeam().role === 'manager';
  const [isOpen, setIsOpen] = useState(false);
  const LeaveSheet = isManager ? LeaveEditorSheet : LeaveRequestSheet;

  return (
    <>
      <Button requiresConnection icon="plus" onPress={() => setIsOpen(true)}>
        {isManager ? t('availability.leave.add') : t('availability.leave.request')}
      </Button>
      {isOpen && <LeaveSheet {...sheetProps} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
