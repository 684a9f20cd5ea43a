import { useNavigation } from '@react-navigation/native';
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
import { listSuppliedSkills } from '../../../scheduling/edits/skillEffects';
import { getDueHours } from '../../../scheduling/hours/dueHours';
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
import { formatList } from '../../../utils/format/formatNames';
import { Avatar, Button, ButtonRow, Note, Sheet } from '../../common';
import { ActionButton } from '../actionBars/ActionBar';
import { AssignNotes } from './AssignNotes';
import { AssignOptions } from './AssignOptions';

function describeWeekHours(t, context, member, date) {
  const weekDates = listWeekDates(context.roster, getWeekIndex(context.roster, date));
  const { targetMinutes, dueMinutes } = getDueHours(
    context.schedulesByMemberId.get(member.id),
    weekDates,
  );
  return t(targetMinutes > 0 ? 'roster.assign.weekHoursOfTarget' : 'roster.assign.weekHours', {
    date: formatLongDate(date),
    hours: formatNumber(sumAssignedMinutes(context, member.id, weekDates) / minutesInHour),
    target: formatNumber(dueMinutes / minutesInHour),
  });
}

function ShiftActions({ onEdit, onMove, onFindCover, onClear }) {
  const { t } = useTranslation();
  return (
    <View style={styles.actionRows}>
      <View style={styles.actions}>
        <ActionButton icon="pencil-outline" onPress={onEdit}>
          {t('shift.edit.title')}
        </ActionButton>
        <ActionButton icon="swap-horizontal" onPress={onMove}>
          {t('shift.move.action')}
        </ActionButton>
      </View>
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
    </View>
  );
}

/** Returns the warning for taking a member off `shift`, or null if it needs none of their skills. */
function describeRemovedSkills(t, context, shift, membershipId) {
  const skillNames = listSuppliedSkills(context, shift, membershipId).map(({ name }) => name);
  if (skillNames.length === 0) return null;
  return t('shift.assign.removesSkill', {
    shiftName: shift.shiftType.name,
    skills: formatList(skillNames),
  });
}

/**
 * Chooses a cell's shift and previews its conflicts. It closes without waiting for the server;
 * `onError(error, change)` can reopen it with the refused choice as `cell.shiftTypeId`.
 */
export function AssignSheet({ context, cell, onFindCover, onMove, onError, onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeRun } = useFairnessText();
  const { submitEdit } = useRosterEditor(context.roster.id);
  const { data: history } = useRosterHistory(context.roster.id);
  const { membershipId, date } = cell;
  const { member, leave } = context.schedulesByMemberId.get(membershipId);
  const assignedShift = getAssignedShift(context, membershipId, date);
  const assignedId = assignedShift?.shiftType.id;
  const [chosenId, setChosenId] = useState(cell.shiftTypeId);
  const selectedId = chosenId ?? assignedId;

  const isChanged = selectedId !== assignedId;
  const details = isChanged ? null : assignedShift?.details;
  const candidate = { membershipId, date, shiftTypeId: selectedId, details };
  const conflicts = selectedId
    ? findCandidateConflicts(context, candidate)
    : [findLeaveConflict(cell, leave)].filter(Boolean);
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

  function handleEdit() {
    onDismiss();
    navigation.navigate('EditShift', { rosterId: context.roster.id, membershipId, date });
  }

  const footer = (
    <>
      <AssignNotes
        context={context}
        skillWarning={
          isChanged &&
          assignedShift &&
          describeRemovedSkills(t, context, assignedShift, membershipId)
        }
        onLeave={onDismiss}
        conflicts={conflicts}
        canSave={canSave}
        onReplace={() => saveCell(selectedId)}
      />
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
          onEdit={handleEdit}
          onMove={() => onMove({ membershipId, date })}
          onFindCover={({ isSick }) =>
            onFindCover({ membershipId, date, shiftTypeId: assignedId, isSick })
          }
          onClear={() => saveCell(null)}
        />
      )}
      {details?.note ? <Note tone="muted" icon="note-text-outline" message={details.note} /> : null}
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
  actionRows: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
