import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCoverMessage } from '../../hooks/cover/useCoverMessage';
import { useSickLeaveForm } from '../../hooks/cover/useSickLeaveForm';
import { useRosterEditor } from '../../hooks/rosterEditor/useRosterEditor';
import { createCoverChanges } from '../../scheduling/cover/findCover';
import { findSickLeaveRequest } from '../../scheduling/cover/sickLeave';
import { createTargetGap } from '../../scheduling/edits/targetGaps';
import { createClientId } from '../../services/api/clientIds';
import { useServices } from '../../services/ServicesContext';
import { formatDateRange } from '../../utils/format/formatDates';
import { formatList } from '../../utils/format/formatNames';
import { Button, ButtonRow, CheckboxRow, Note } from '../common';
import { ContactButtons } from './ContactButtons';
import { SickLeaveFields } from './SickLeaveFields';

/**
 * Saves the new holder, or none, together with any sick leave as one step of Undo, and then leads to the
 * other shifts of that leave. With no publish left, the phone's share sheet can open with a message to
 * the people affected. `onSave` receives `{ replacementName, isSickLeaveRecorded }` at once, and
 * `onError` follows if the server refuses the edit.
 */
export function CoverActions({ choice, disabled, onSave, onError, onCancel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { context, slot, shift, gapCover, usedQuota, selectedMember, shortNames, holderName } =
    choice;
  const { submitEdit } = useRosterEditor(context.roster.id);
  const shareCoverMessage = useCoverMessage(shift);
  const sickLeave = useSickLeaveForm(choice);
  const [sendsMessage, setSendsMessage] = useState(true);
  const sickLeaveRequest = findSickLeaveRequest(context, slot);
  const selectedName = shortNames.get(selectedMember?.id);
  const affectedNames = [holderName, selectedName].filter(Boolean);

  async function saveCover(replacementId) {
    const isAccepted = await submitEdit(createCoverChanges(slot, replacementId, shift.details), {
      addedLeave: sickLeave.isRecorded ? { id: createClientId(), ...sickLeave.fields } : undefined,
      allowArchivedShiftTypes: Boolean(slot.membershipId),
      targetGaps: gapCover ? [createTargetGap(context, gapCover)] : [],
    });
    if (!isAccepted) {
      onError?.();
      return;
    }
    const replacementName = shortNames.get(replacementId);
    if (sickLeave.isRecorded && sickLeave.missedShifts.length > 1) {
      const firstStep = { date: slot.date, shiftType: shift.shiftType, replacementName };
      navigation.navigate('CoverLeave', { ...sickLeave.laterPeriod, firstStep });
    }
    if (usedQuota && sendsMessage) {
      await shareCoverMessage({ holderName, replacementName });
    }
  }

  function handleSave(replacementId) {
    saveCover(replacementId);
    haptics.playSuccess();
    onSave({
      replacementName: shortNames.get(replacementId),
      isSickLeaveRecorded: sickLeave.isRecorded,
    });
  }

  function renderButtons() {
    const saveProps = {
      requiresConnection: true,
      disabled: disabled || (sickLeave.isRecorded && !sickLeave.fields),
    };
    if (selectedMember) {
      return (
        <ButtonRow>
          {slot.membershipId && (
            <Button mode="outlined" {...saveProps} onPress={() => handleSave(null)}>
              {t('findCover.leaveOpen')}
            </Button>
          )}
          <Button {...saveProps} onPress={() => handleSave(selectedMember.id)}>
            {t('findCover.give', { name: selectedName })}
          </Button>
        </ButtonRow>
      );
    }
    if (!slot.membershipId) return <Button onPress={onCancel}>{t('findCover.leaveOpen')}</Button>;
    return (
      <Button {...saveProps} onPress={() => handleSave(null)}>
        {sickLeave.isRecorded ? t('findCover.recordAndLeaveOpen') : t('findCover.leaveOpen')}
      </Button>
    );
  }

  return (
    <>
      <ContactButtons choice={choice} />
      {sickLeave.isOffered && <SickLeaveFields sickLeave={sickLeave} name={holderName} />}
      {usedQuota && affectedNames.length > 0 && (
        <CheckboxRow
          label={t('findCover.shareChange', { names: formatList(affectedNames) })}
          value={sendsMessage}
          onValueChange={setSendsMessage}
        />
      )}
      {sickLeaveRequest && (
        <Note
          tone="muted"
          icon="timer-sand"
          message={t('findCover.sickLeaveRequested', {
            name: holderName,
            dates: formatDateRange(sickLeaveRequest.startDate, sickLeaveRequest.endDate),
          })}
        />
      )}
      {renderButtons()}
    </>
  );
}
