import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCoverMessage } from '../../hooks/rosterEditor/useCoverMessage';
import { useRosterEditor } from '../../hooks/rosterEditor/useRosterEditor';
import {
  canRecordSickLeave,
  createCoverChanges,
  findSickLeaveRequest,
} from '../../scheduling/cover/findCover';
import { createTargetGap } from '../../scheduling/edits/targetGaps';
import { createClientId } from '../../services/api/clientIds';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../services/toast';
import { formatDateRange } from '../../utils/format/formatDates';
import { formatList } from '../../utils/format/formatNames';
import { Button, ButtonRow, CheckboxRow, Note } from '../common';

/**
 * Saves the new holder, or none, together with any sick leave as one step of Undo. With
 * `offersMessage`, the phone's share sheet can then open with a message to the people affected.
 */
export function CoverActions({
  context,
  slot,
  gapCover,
  offersMessage,
  selectedId,
  shortNames,
  onDone,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { submitEdit } = useRosterEditor(context.roster.id);
  const shareCoverMessage = useCoverMessage(context, slot);
  const [sendsMessage, setSendsMessage] = useState(true);
  const [isSick, setIsSick] = useState(Boolean(slot.isSick));
  const { membershipId: holderId, date } = slot;
  const holderName = shortNames.get(holderId);
  const offersSickLeave = canRecordSickLeave(context, slot);
  const recordsSickLeave = offersSickLeave && isSick;
  const sickLeaveRequest = findSickLeaveRequest(context, slot);
  const affectedNames = [holderName, shortNames.get(selectedId)].filter(Boolean);

  function describeOutcome(replacementId) {
    const shift = context.shiftTypesById.get(slot.shiftTypeId).name;
    const outcome = replacementId
      ? t('findCover.given', { shift, name: shortNames.get(replacementId) })
      : t('findCover.leftOpen', { shift });
    const sentences = [
      recordsSickLeave && t('findCover.sickLeaveRecorded', { name: holderName }),
      outcome,
      offersMessage && t('findCover.notVisible'),
      !offersMessage && context.roster.version > 0 && t('findCover.publishReminder'),
    ];
    return sentences.filter(Boolean).join(' ');
  }

  async function saveCover(replacementId) {
    const sickLeave = {
      id: createClientId(),
      membershipId: holderId,
      startDate: date,
      endDate: date,
    };
    const isAccepted = await submitEdit(createCoverChanges(slot, replacementId), {
      addedLeave: recordsSickLeave ? sickLeave : undefined,
      allowArchivedShiftTypes: Boolean(holderId),
      targetGaps: gapCover ? [createTargetGap(context, gapCover)] : [],
    });
    if (isAccepted && offersMessage && sendsMessage) {
      await shareCoverMessage({ holderName, replacementName: shortNames.get(replacementId) });
    }
  }

  function handleSave(replacementId) {
    saveCover(replacementId);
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
      {offersMessage && affectedNames.length > 0 && (
        <CheckboxRow
          label={t('findCover.sendMessage', { names: formatList(affectedNames) })}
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
