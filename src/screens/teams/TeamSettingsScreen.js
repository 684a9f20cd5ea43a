import { useTranslation } from 'react-i18next';

import { Button, Card, Note, Screen, UnsavedChangesDialog } from '../../components/common';
import { TeamFields } from '../../components/teams/TeamFields';
import { useRecordForm } from '../../hooks/api/useRecordForm';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useUpdateTeam } from '../../hooks/teams/teams';
import { useUnsavedChangesGuard } from '../../hooks/ui/useUnsavedChangesGuard';

export function TeamSettingsScreen() {
  const { t } = useTranslation();
  const { form, isSaving, saveRecord } = useRecordForm({
    record: useSelectedTeam(),
    toValues: ({ name, timeZone }) => ({ name, timeZone }),
    toFields: (values) => ({ ...values, name: values.name.trim() }),
    updateMutation: useUpdateTeam(),
  });
  const { isDirty, dirtyFields } = form.formState;
  const guard = useUnsavedChangesGuard(isDirty);
  const handleSave = () => saveRecord({ onSuccess: guard.leaveScreen });

  return (
    <Screen
      title={t('team.settings')}
      footer={
        <Button requiresConnection loading={isSaving} onPress={handleSave}>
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
