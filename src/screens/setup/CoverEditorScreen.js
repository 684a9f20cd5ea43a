import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import {
  Button,
  Card,
  GradientCard,
  Screen,
  ToneText,
  UnsavedChangesDialog,
} from '../../components/common';
import { RequiredCountsField } from '../../components/setup/RequiredCountsField';
import { ShiftTypeRow } from '../../components/setup/ShiftTypeRow';
import { ShiftTypesRequired } from '../../components/setup/ShiftTypesRequired';
import { SPACING } from '../../constants/theme';
import { useRecordForm } from '../../hooks/api/useRecordForm';
import { useMembers } from '../../hooks/staff/members';
import { useUpdateRequiredCounts } from '../../hooks/setup/shiftTypes';
import { useUnsavedChangesGuard } from '../../hooks/ui/useUnsavedChangesGuard';
import { getWeeklyDemand, sumWeeklyTargetMinutes } from '../../scheduling/setup/requiredCounts';
import { formatMinutesAsHours } from '../../utils/format/formatHours';

function DemandCard({ shiftTypes, members }) {
  const { t } = useTranslation();
  const { shiftCount, minutes } = getWeeklyDemand(shiftTypes);
  const hours = formatMinutesAsHours(minutes);
  const targetMinutes = sumWeeklyTargetMinutes(members);
  const targetHours = formatMinutesAsHours(targetMinutes);

  return (
    <GradientCard style={styles.demand}>
      <Text variant="headlineSmall">{t('setup.cover.weeklyShifts', { count: shiftCount })}</Text>
      <Text variant="bodyMedium">
        {targetMinutes > 0
          ? t('setup.cover.hoursAgainstTargets', { hours, targetHours })
          : t('setup.cover.hours', { hours })}
      </Text>
    </GradientCard>
  );
}

function getCountsById(shiftTypes) {
  return Object.fromEntries(shiftTypes.map(({ id, requiredCounts }) => [id, requiredCounts]));
}

function toValues(countsById) {
  return Object.fromEntries(Object.entries(countsById).map(([id, counts]) => [id, { ...counts }]));
}

/** Leaves out a shift type that was added or deleted after `values` were last merged. */
function applyValues(shiftTypes, values) {
  return shiftTypes
    .filter(({ id }) => values[id])
    .map((shiftType) => ({ ...shiftType, requiredCounts: Object.values(values[shiftType.id]) }));
}

function CoverForm({ shiftTypes, members }) {
  const { t } = useTranslation();
  const { form, isSaving, saveRecord } = useRecordForm({
    record: getCountsById(shiftTypes),
    toValues,
    toFields: (values) => getCountsById(applyValues(shiftTypes, values)),
    updateMutation: useUpdateRequiredCounts(),
  });
  const { control } = form;
  const editedShiftTypes = applyValues(shiftTypes, useWatch({ control }));
  const guard = useUnsavedChangesGuard(form.formState.isDirty);
  const handleSave = () => saveRecord({ onSuccess: guard.leaveScreen });

  return (
    <Screen
      title={t('setup.cover.title')}
      footer={
        <Button requiresConnection loading={isSaving} onPress={handleSave}>
          {t('common.save')}
        </Button>
      }
    >
      <DemandCard shiftTypes={editedShiftTypes} members={members} />
      <ToneText style={styles.hint}>{t('setup.cover.hint')}</ToneText>
      {editedShiftTypes.map((shiftType) => (
        <Card key={shiftType.id} role="group" aria-label={shiftType.name}>
          <ShiftTypeRow shiftType={shiftType} style={styles.shiftType} />
          <RequiredCountsField control={control} name={shiftType.id} />
        </Card>
      ))}
      <ToneText style={styles.hint}>{t('setup.cover.publishedHint')}</ToneText>
      <UnsavedChangesDialog guard={guard} />
    </Screen>
  );
}

/** Sets the people needed for every shift type at once. */
export function CoverEditorScreen() {
  const { t } = useTranslation();
  const membersQuery = useMembers();
  return (
    <ShiftTypesRequired
      title={t('setup.cover.title')}
      message={t('setup.noShiftTypes.cover')}
      queries={[membersQuery]}
    >
      {(shiftTypes) => <CoverForm shiftTypes={shiftTypes} members={membersQuery.data} />}
    </ShiftTypesRequired>
  );
}

const styles = StyleSheet.create({
  demand: { gap: SPACING.xs },
  hint: { paddingHorizontal: SPACING.xs },
  shiftType: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
