import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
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
import { useMembers } from '../../hooks/staff/members';
import { useUpdateRequiredCounts } from '../../hooks/setup/shiftTypeBatches';
import { useUnsavedChangesGuard } from '../../hooks/ui/useUnsavedChangesGuard';
import { getWeeklyDemand, sumWeeklyTargetMinutes } from '../../scheduling/setup/requiredCounts';
import { pickChangedFields } from '../../utils/changedFields';
import { formatMinutesAsHours } from '../../utils/format/formatHours';

function DemandCard({ control, shiftTypes, members }) {
  const { t } = useTranslation();
  const countsById = useWatch({ control });
  const { shiftCount, minutes } = getWeeklyDemand(
    shiftTypes.map((shiftType) => ({ ...shiftType, requiredCounts: countsById[shiftType.id] })),
  );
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

function CoverForm({ initialShiftTypes, members }) {
  const { t } = useTranslation();
  // The form has one field for each of these, so a refetch must not change them.
  const [shiftTypes] = useState(initialShiftTypes);
  const savedCounts = Object.fromEntries(
    shiftTypes.map(({ id, requiredCounts }) => [id, requiredCounts]),
  );
  const { control, formState, handleSubmit } = useForm({ defaultValues: savedCounts });
  const guard = useUnsavedChangesGuard(formState.isDirty);
  const updateCounts = useUpdateRequiredCounts();

  const handleSave = handleSubmit((counts) =>
    updateCounts.mutate(pickChangedFields(savedCounts, counts), { onSuccess: guard.leaveScreen }),
  );

  return (
    <Screen
      title={t('setup.cover.title')}
      footer={
        <Button requiresConnection loading={updateCounts.isPending} onPress={handleSave}>
          {t('common.save')}
        </Button>
      }
    >
      <DemandCard control={control} shiftTypes={shiftTypes} members={members} />
      <ToneText style={styles.hint}>{t('setup.cover.hint')}</ToneText>
      {shiftTypes.map((shiftType) => (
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
      {(shiftTypes) => <CoverForm initialShiftTypes={shiftTypes} members={membersQuery.data} />}
    </ShiftTypesRequired>
  );
}

const styles = StyleSheet.create({
  demand: { gap: SPACING.xs },
  hint: { paddingHorizontal: SPACING.xs },
  shiftType: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
