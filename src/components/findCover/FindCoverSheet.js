import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCoverChoice } from '../../hooks/cover/useCoverChoice';
import { findSickLeaveRequest } from '../../scheduling/cover/sickLeave';
import { showToast } from '../../services/toast';
import { Sheet, ShiftIcon } from '../common';
import { CoverActions } from './CoverActions';
import { CoverOptions } from './CoverOptions';

/**
 * Ranks who could take the shift in `slot`, and saves the choice. `slot` is a `CoverSlot`; with
 * `isSick`, the sheet opens with sick leave ticked.
 */
export function FindCoverSheet({ context, slot, onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choice = useCoverChoice(context, slot);
  const { shiftType } = choice.shift;

  function handleSave({ replacementName: name, isSickLeaveRecorded }) {
    const sentences = [
      isSickLeaveRecorded && t('findCover.sickLeaveRecorded', { name: choice.holderName }),
      t(name ? 'findCover.given' : 'findCover.leftOpen', { shift: shiftType.name, name }),
      choice.usedQuota && t('findCover.notVisible'),
      !choice.usedQuota && context.roster.version > 0 && t('findCover.publishReminder'),
    ];
    const requestAction = findSickLeaveRequest(context, slot) && {
      actionLabel: t('findCover.openRequest'),
      onAction: () => navigation.navigate('StaffDetail', { membershipId: slot.membershipId }),
    };
    showToast({ type: 'success', message: sentences.filter(Boolean).join(' '), ...requestAction });
    onDismiss();
  }

  return (
    <Sheet
      title={choice.title}
      subtitle={choice.subtitle}
      leading={<ShiftIcon shiftType={shiftType} />}
      onDismiss={onDismiss}
      footer={
        choice.ranking && <CoverActions choice={choice} onSave={handleSave} onCancel={onDismiss} />
      }
    >
      <CoverOptions choice={choice} />
    </Sheet>
  );
}
