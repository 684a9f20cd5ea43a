import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRosterEditor } from '../../hooks/useRosterEditor';
import { canRecordSickLeave, createCoverChanges } from '../../scheduling/findCover';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../services/toast';
import { Button, ButtonRow, CheckboxRow } from '../common';

/** Saves the new holder, or none, together with any sick leave as one step of Undo. */
export function CoverActions({ context, slot, selectedId, shortNames, onDone }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { applyChanges } = useRosterEditor(context.roster.id);
  const [isSick, setIsSick] = useState(Boolean(slot.isSick));
  const { membershipId: holderId, date } = slot;
  const holderName = shortNames.get(holderId);
  const offersSickLeave = canRecordSickLeave(context, slot);
  const recordsSickLeave = offersSickLeave && isSick;

  function describeOutcome(replacementId) {
    const shift = context.shiftTypesById.get(slot.shiftTypeId).name;
    const outcome = replacementId
      ? t('findCover.given', { shift, name: shortNames.get(replacementId) })
      : t('findCover.leftOpen', { shift });
    if (!recordsSickLeave) return outcome;
    return `${t('findCover.sickLeaveRecorded', { name: holderName })} ${outcome}`;
  }

  function handleSave(replacementId) {
    const sickLeave = recordsSickLeave
      ? { membershipId: holderId, startDate: date, endDate: date }
      : undefined;
    applyChanges(createCoverChanges(slot, replacementId), { sickLeave });
    haptics.playSuccess();
    showToast({ type: 'success', message: describeOutcome(replacementId) });
    onDone();
  }

  function renderButtons() {
    if (selectedId) {
      return (
        <ButtonRow>
          {holderId && (
            <Button mode="outlined" requiresConnection onPress={() => handleSave(null)}>
              {t('findCover.leaveOpen')}
            </Button>
          )}
          <Button requiresConnection onPress={() => handleSave(selectedId)}>
            {t('findCover.give', { name: shortNames.get(selectedId) })}
          </Button>
        </ButtonRow>
      );
    }
    if (!holderId) return <Button onPress={onDone}>{t('findCover.leaveOpen')}</Button>;
    return (
      <Button requiresConnection onPress={() => handleSave(null)}>
        {recordsSickLeave ? t('findCover.recordAndLeaveOpen') : t('findCover.leaveOpen')}
      </Button>
    );
  }

  return (
    <>
      {offersSickLeave && (
        <CheckboxRow
          label={t('findCover.recordSickLeave', { name: holderName })}
          value={isSick}
          onValueChange={setIsSick}
        />
      )}
      {renderButtons()}
    </>
  );
}
