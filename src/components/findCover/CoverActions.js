import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRosterEditor } from '../../hooks/rosterEditor/useRosterEditor';
import {
  canRecordSickLeave,
  createCoverChanges,
  findSickLeaveRequest,
} from '../../scheduling/cover/findCover';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../services/toast';
import { formatDateRange } from '../../utils/format/formatDates';
import { Button, ButtonRow, CheckboxRow, Note } from '../common';

/** Saves the new holder, or none, together with any sick leave as one step of Undo. */
export function CoverActions({ context, slot, selectedId, shortNames, onDone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { submitEdit } = useRosterEditor(context.roster.id);
  const [isSick, setIsSick] = useState(Boolean(slot.isSick));
  const { membershipId: holderId, date } = slot;
  const holderName = shortNames.get(holderId);
  const offersSickLeave = canRecordSickLeave(context, slot);
  const recordsSickLeave = offersSickLeave && isSick;
  const sickLeaveRequest = findSickLeaveRequest(context, slot);

  function describeOutcome(replacementId) {
    const shift = context.shiftTypesById.get(slot.shiftTypeId).name;
    const outcome = replacementId
      ? t('findCover.given', { shift, name: shortNames.get(replacementId) })
      : t('findCover.leftOpen', { shift });
    const sentences = [
      recordsSickLeave && t('findCover.sickLeaveRecorded', { name: holderName }),
      outcome,
      context.roster.version > 0 && t('findCover.publishReminder'),
    ];
    return sentences.filter(Boolean).join(' ');
  }

  function handleSave(replacementId) {
    const sickLeave = recordsSickLeave
      ? { membershipId: holderId, startDate: date, endDate: date }
      : undefined;
    submitEdit(createCoverChanges(slot, replacementId), { sickLeave });
    haptics.playSuccess();
    const requestAction = sickLeaveRequest && {
      actionLabel: t('findCover.openRequest'),
      onAction: () => navigation.navigate('StaffDetail', { membershipId: holderId }),
    };
    showToast({ type: 'success', message: describeOutcome(replacementId), ...requestAction });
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
