import { useCalendars } from 'expo-localization';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, FormIntro, Screen, UnsavedChangesDialog } from '../../components/common';
import { TeamFields } from '../../components/teams/TeamFields';
import { useOpenTeam } from '../../hooks/teams/useOpenTeam';
import { useCreateTeam } from '../../hooks/teams/teams';
import { useUnsavedChangesGuard } from '../../hooks/ui/useUnsavedChangesGuard';

export function CreateTeamScreen() {
  const { t } = useTranslation();
  const [deviceCalendar] = useCalendars();
  const form = useForm({ defaultValues: { name: '', timeZone: deviceCalendar.timeZone } });
  const guard = useUnsavedChangesGuard(form.formState.isDirty);
  const createTeam = useCreateTeam();
  const openTeam = useOpenTeam();

  const handleCreate = form.handleSubmit(({ name, timeZone }) => {
    createTeam.mutate({ name: name.trim(), timeZone }, { form, onSuccess: openTeam });
  });

  return (
    <Screen
      title={t('teams.create')}
      footer={
        <Button requiresConnection loading={createTeam.isPending} onPress={handleCreate}>
          {t('teams.create')}
        </Button>
      }
    >
      <Card>
        <FormIntro title={t('teams.createTitle')} message={t('teams.createMessage')} />
        <TeamFields form={form} autoFocus />
      </Card>
      <UnsavedChangesDialog guard={guard} />
    </Screen>
  );
}
