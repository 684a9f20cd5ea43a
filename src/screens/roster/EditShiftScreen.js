import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  Card,
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  Note,
  Screen,
  ShiftIcon,
  TextField,
  UnsavedChangesDialog,
} from '../../components/common';
import { AssignNotes } from '../../components/rosterEditor/assign/AssignNotes';
import { BreakField } from '../../components/shiftForm/BreakField';
import { LaterStartChips } from '../../components/shiftForm/LaterStartChips';
import { ShiftTimeline } from '../../components/shiftForm/ShiftTimeline';
import { SplitShiftCard } from '../../components/shiftForm/SplitShiftCard';
import { TimeRangeFields } from '../../components/shiftForm/TimeRangeFields';
import { LIMITS } from '../../constants/limits';
import { useRosterContext } from '../../hooks/roster/useRosterContext';
import { useShiftForm } from '../../hooks/rosterEditor/useShiftForm';
import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { getCellAssignment } from '../../scheduling/roster/rosterContext';
import { findCandidateConflicts, isBlocking } from '../../scheduling/rules/conflicts';
import { getFirstName } from '../../scheduling/shifts/labels';
import {
  buildDetails,
  startsOnPreviousNight,
  toTimeValues,
} from '../../scheduling/shifts/shiftForm';
import { formatDate } from '../../utils/format/formatDates';
import { countCharacters } from '../../utils/formRules';

/** Pasted text can hold line breaks and tabs, which a note cannot. */
const toSingleLine = (text) => text.replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ');

function EditShiftFrame(screenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('shift.edit.title')}
      leading={
        <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
      }
      {...screenProps}
    />
  );
}

function NoteField({ control }) {
  const { t } = useTranslation();
  const maximum = LIMITS.shiftNoteLength;
  const validate = (text) =>
    countCharacters(text) <= maximum || t('common.validation.tooLong', { maximum });
  return (
    <TextField
      control={control}
      name="note"
      label={t('shift.edit.note')}
      hint={t('shift.edit.noteHint')}
      rules={{ validate }}
      normalize={toSingleLine}
      returnKeyType="done"
    />
  );
}

function EditShiftForm({ context, storedAssignment }) {
  const { t } = useTranslation();
  const { formatShiftRange, formatTime } = useTimeFormat();
  const { form, values, guard, assignment, shift, storedShift, usualShift, ...editor } =
    useShiftForm(context, storedAssignment);
  const { shiftType } = usualShift;
  const date = formatDate(shift.date);
  const name = getFirstName(context.membersById.get(assignment.membershipId).displayName);
  const conflicts = findCandidateConflicts(context, assignment);
  const canSave = !conflicts.some(isBlocking);

  const footer = (
    <ButtonRow>
      <Button
        mode="outlined"
        disabled={editor.isSaving || !buildDetails(usualShift, { ...values, note: '' })}
        onPress={() => editor.setValues(toTimeValues(usualShift))}
      >
        {t('shift.edit.useUsualTimes')}
      </Button>
      <Button
        requiresConnection
        disabled={!canSave}
        loading={editor.isSaving}
        onPress={editor.saveShift}
      >
        {t('common.save')}
      </Button>
    </ButtonRow>
  );

  return (
    <EditShiftFrame footer={footer}>
      {editor.isStale && (
        <Note
          tone="warning"
          title={t('shift.edit.changedByOther')}
          message={t('shift.edit.changedTo', {
            shiftName: shiftType.name,
            times: formatShiftRange(storedShift),
            note: storedShift.note,
            context: storedShift.note && 'withNote',
          })}
        />
      )}
      <ListCard>
        <ListRow
          leading={<ShiftIcon shiftType={shiftType} />}
          title={t('shift.edit.heading', { name, shiftName: shiftType.name })}
          subtitle={t('shift.edit.usually', { date, times: formatShiftRange(usualShift) })}
        />
      </ListCard>
      <Card>
        <TimeRangeFields control={form.control} />
        <LaterStartChips times={values} onStartChange={(start) => editor.setValues({ start })} />
        {!values.isSplit && <BreakField control={form.control} />}
        <ShiftTimeline shift={shift} usualShift={usualShift} />
      </Card>
      {startsOnPreviousNight(usualShift, shift) && (
        <Note message={t('shift.edit.previousNight', { time: formatTime(shift.start), date })} />
      )}
      <AssignNotes context={context} conflicts={conflicts} canSave={canSave} />
      <SplitShiftCard form={form} />
      <Card>
        <NoteField control={form.control} />
      </Card>
      <UnsavedChangesDialog guard={guard} />
    </EditShiftFrame>
  );
}

/** Edits the times, break and note of the shift in the cell `{ membershipId, date }` of `rosterId`. */
export function EditShiftScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { context, queries } = useRosterContext(route.params.rosterId);
  if (!context) return <EditShiftFrame queries={queries} />;

  const assignment = getCellAssignment(context, route.params);
  if (assignment) return <EditShiftForm context={context} storedAssignment={assignment} />;
  return (
    <EditShiftFrame>
      <EmptyState
        icon="calendar-remove"
        title={t('shift.edit.goneTitle')}
        message={t('shift.edit.goneMessage')}
      >
        <Button onPress={() => navigation.goBack()}>{t('shift.edit.backToRoster')}</Button>
      </EmptyState>
    </EditShiftFrame>
  );
}
