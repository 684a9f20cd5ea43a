import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, Note, Screen, UnsavedChangesDialog } from '../../components/common';
import { TeamFields } from '../../components/teams/TeamFields';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useUpdateTeam } from '../../hooks/teams/teams';
import { useUnsavedChangesGuard } from '../../hooks/ui/useUnsavedChangesGuard';
import { pickChangedFields } from '../../utils/changedFields';

export function TeamSettingsScreen() {
  const { t } = useTranslation();
  const team = useSelectedTeam();
  const form = useForm({ defaultValues: { name: team.name, timeZone: team.timeZone } });
  const { defaultValues, isDirty, dirtyFields } = form.formState;
  const guard = useUnsavedChangesGuard(isDirty);
  const updateTeam = useUpdateTeam();

  const handleSave = form.handleSubmit(({ name, timeZone }) => {
    const changedFields = pickChangedFields(defaultValues, { name: name.trim(), timeZone });
    updateTeam.mutate(changedFields, { form, onSuccess: guard.leaveScreen });
  });

  return (
    <Screen
      title={t('team.settings')}
      footer={
        <Button requiresConnection loading={updateTeam.isPending} onPress={handleSave}>
          {t('common.save')}
        </Button>
      }
    >
      <Card>
        <TeamFields form={form} />
      </Card>
      {dirtyFields.timeZone && <Note tone="warning" message={t('team.timeZoneWarning')} />}
      <UnsavedChangesDialog guard={guard} />
    </Screen>
  );
}
