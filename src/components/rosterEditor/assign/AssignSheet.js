import { minutesInHour } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useFairnessText } from '../../../hooks/review/useFairnessText';
import { useRosterEditor } from '../../../hooks/rosterEditor/useRosterEditor';
import { useRosterHistory } from '../../../hooks/roster/rosters';
import { findLeaveConflict, findLeaveOnDate } from '../../../scheduling/rules/conflictRules';
import { findCandidateConflicts, isBlocking } from '../../../scheduling/rules/conflicts';
import { listTargetGaps } from '../../../scheduling/edits/targetGaps';
import { findDutyRun } from '../../../scheduling/fairness/dutyRuns';
import { getFirstName } from '../../../scheduling/shifts/labels';
import {
  createCellChange,
  getAssignedShift,
  sumAssignedMinutes,
} from '../../../scheduling/roster/rosterContext';
import { getWeekIndex, listWeekDates } from '../../../scheduling/roster/rosterPeriods';
import { formatLongDate } from '../../../utils/format/formatDates';
import { formatNumber } from '../../../utils/format/formatHours';
import { Avatar, Button, ButtonRow, Note, Sheet } from '../../common';
import { ActionButton } from '../actionBars/ActionBar';
import { AssignNotes } from './AssignNotes';
import { AssignOptions } from './AssignOptions';

function describeWeekHours(t, context, member, date) {
  const weekDates = listWeekDates(context.roster, getWeekIndex(context.roster, date));
  return t(
    member.weeklyHoursTarget > 0 ? 'roster.assign.weekHoursOfTarget' : 'roster.assign.weekHours',
    {
      date: formatLongDate(date),
      hours: formatNumber(sumAssignedMinutes(context, member.id, weekDates) / minutesInHour),
      target: formatNumber(member.weeklyHoursTarget),
    },
  );
}

function ShiftActions({ onFindCover, onClear }) {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      <ActionButton icon="medical-bag" onPress={() => onFindCover({ isSick: true })}>
        {t('roster.assign.offSick')}
      </ActionButton>
      <ActionButton icon="account-search" onPress={() => onFindCover({ isSick: false })}>
        {t('roster.assign.findCover')}
      </ActionButton>
      <ActionButton icon="eraser" onPress={onClear}>
        {t('roster.assign.clear')}
      </ActionButton>
    </View>
  );
}

/**
 * Chooses a cell's shift and previews its conflicts. It closes without waiting for the server;
 * `onError(error, change)` can reopen it with the refused choice as `cell.shiftTypeId`.
 */
export function AssignSheet({ context, cell, onFindCover, onError, onDismiss }) {
  const { t } = useTranslation();
  const { describeRun } = useFairnessText();
  const { submitEdit } = useRosterEditor(context.roster.id);
  const { data: history } = useRosterHistory(context.roster.id);
  const { membershipId, date } = cell;
  const { member, leave } = context.schedulesByMemberId.get(membershipId);
  const assignedId = getAssignedShift(context, membershipId, date)?.shiftType.id;
  const [chosenId, setChosenId] = useState(cell.shiftTypeId);
  const selectedId = chosenId ?? assignedId;

  const candidate = { membershipId, date, shiftTypeId: selectedId };
  const conflicts = selectedId
    ? findCandidateConflicts(context, candidate)
    : [findLeaveConflict(cell, leave)].filter(Boolean);
  const isChanged = selectedId !== assignedId;
  const dutyRun = isChanged && findDutyRun(context, history, candidate);
  const canSave = isChanged && !conflicts.some(isBlocking);

  function saveCell(shiftTypeId) {
    const change = createCellChange(context, cell, shiftTypeId);
    onDismiss();
    submitEdit([change], {
      targetGaps: listTargetGaps(context, [change]),
      onError: (error) => onError(error, change),
    });
  }

  const footer = (
    <>
      <AssignNotes conflicts={conflicts} canSave={canSave} onReplace={() => saveCell(selectedId)} />
      <ButtonRow>
        <Button mode="outlined" onPress={onDismiss}>
          {t('common.cancel')}
        </Button>
        <Button disabled={!canSave} requiresConnection onPress={() => saveCell(selectedId)}>
          {t(canSave && conflicts.length > 0 ? 'roster.assign.saveAnyway' : 'common.save')}
        </Button>
      </ButtonRow>
    </>
  );

  return (
    <Sheet
      title={member.displayName}
      subtitle={describeWeekHours(t, context, member, date)}
      leading={<Avatar name={member.displayName} />}
      footer={footer}
      onDismiss={onDismiss}
    >
      {assignedId && !isChanged && (
        <ShiftActions
          onFindCover={({ isSick }) =>
            onFindCover({ membershipId, date, shiftTypeId: assignedId, isSick })
          }
          onClear={() => saveCell(null)}
        />
      )}
      {!member.active && (
        <Note
          tone="muted"
          title={t('roster.blocked.inactive_member', { name: getFirstName(member.displayName) })}
        />
      )}
      {findLeaveOnDate(leave, date, 'requested') && (
        <Note tone="muted" icon="timer-sand" title={t('roster.assign.leaveRequested')} />
      )}
      <AssignOptions context={context} cell={cell} selectedId={selectedId} onSelect={setChosenId} />
      {dutyRun && <Note icon="scale-balance" title={describeRun(dutyRun)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
