import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, CodeField, FormIntro, Screen } from '../../components/common';
import { useOpenTeam } from '../../hooks/teams/useOpenTeam';
import { useJoinTeam } from '../../hooks/teams/teams';

export function JoinTeamScreen() {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { code: '' } });
  const joinTeam = useJoinTeam();
  const openTeam = useOpenTeam();

  const handleJoin = form.handleSubmit((values) => {
    joinTeam.mutate(values, { form, errorField: 'code', onSuccess: openTeam });
  });

  return (
    <Screen
      title={t('teams.join')}
      footer={
        <Button requiresConnection loading={joinTeam.isPending} onPress={handleJoin}>
          {t('teams.join')}
        </Button>
      }
    >
      <Card>
        <FormIntro title={t('teams.joinTitle')} message={t('teams.joinMessage')} />
        <CodeField
          control={form.control}
          name="code"
          label={t('teams.inviteCode')}
          incompleteMessage={t('teams.invalidInviteCode')}
          icon="key-outline"
          autoCapitalize="characters"
          autoComplete="off"
          onSubmitEditing={handleJoin}
        />
      </Card>
    </Screen>
  );
}
