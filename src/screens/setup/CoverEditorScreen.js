import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { Button, Card, GradientCard, Screen, UnsavedChangesDialog } from '../../components/common';
import { RequiredCountsField } from '../../components/setup/RequiredCountsField';
import { ScreenHint } from '../../components/setup/ScreenHint';
import { ShiftTypeRow } from '../../components/setup/ShiftTypeRow';
import { ShiftTypesRequired } from '../../components/setup/ShiftTypesRequired';
import { SkillNeedsField } from '../../components/setup/skills/SkillNeedsField';
import { SPACING } from '../../constants/theme';
import { useRecordForm } from '../../hooks/api/useRecordForm';
import { useMembers } from '../../hooks/staff/members';
import { useUpdateRequiredCounts } from '../../hooks/setup/shiftTypes';
import { useSkills } from '../../hooks/setup/skills';
import { useUnsavedChangesGuard } from '../../hooks/ui/useUnsavedChangesGuard';
import { applyCoverValues, getNeedsById, toCoverValues } from '../../scheduling/setup/coverForm';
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

function CoverForm({ shiftTypes, skills, members }) {
  const { t } = useTranslation();
  const { form, isSaving, saveRecord } = useRecordForm({
    record: getNeedsById(shiftTypes),
    toValues: toCoverValues,
    toFields: (values) => getNeedsById(applyCoverValues(shiftTypes, skills, values)),
    updateMutation: useUpdateRequiredCounts(),
  });
  const { control } = form;
  const editedShiftTypes = applyCoverValues(shiftTypes, skills, useWatch({ control }));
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
      <ScreenHint variant="bodySmall">{t('setup.cover.hint')}</ScreenHint>
      {editedShiftTypes.map((shiftType) => (
        <Card key={shiftType.id} role="group" aria-label={shiftType.name}>
          <ShiftTypeRow shiftType={shiftType} style={styles.shiftType} />
          <RequiredCountsField control={control} name={`${shiftType.id}.countsByWeekday`} />
          {skills.length > 0 && (
            <SkillNeedsField
              control={control}
              shiftType={shiftType}
              skills={skills}
              members={members}
            />
          )}
        </Card>
      ))}
      <ScreenHint variant="bodySmall">{t('setup.cover.publishedHint')}</ScreenHint>
      <UnsavedChangesDialog guard={guard} />
    </Screen>
  );
}

/** Sets the people needed for every shift type at once. */
export function CoverEditorScreen() {
  const { t } = useTranslation();
  const queries = [useSkills(), useMembers()];
  const [skills, members] = queries.map((query) => query.data);
  return (
    <ShiftTypesRequired
      title={t('setup.cover.title')}
      message={t('setup.noShiftTypes.cover')}
      queries={queries}
    >
      {(shiftTypes) => <CoverForm shiftTypes={shiftTypes} skills={skills} members={members} />}
    </ShiftTypesRequired>
  );
}

const styles = StyleSheet.create({
  demand: { gap: SPACING.xs },
  shiftType: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
