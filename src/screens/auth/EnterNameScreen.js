import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DisplayNameField } from '../../components/auth/DisplayNameField';
import { Button, Card, FormIntro, Screen } from '../../components/common';
import { useUpdateUser } from '../../hooks/account/user';
import { useSignOut } from '../../hooks/account/session';

/** The last step of a first sign-in. The root stack moves on once the user has a name. */
export function EnterNameScreen() {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { displayName: '' } });
  const updateUser = useUpdateUser();
  const signOut = useSignOut();

  const handleContinue = form.handleSubmit(({ displayName }) => {
    updateUser.mutate({ displayName: displayName.trim() }, { form });
  });

  return (
    <Screen
      title={t('auth.welcome')}
      footer={
        <Button requiresConnection loading={updateUser.isPending} onPress={handleContinue}>
          {t('auth.continue')}
        </Button>
      }
    >
      <Card>
        <FormIntro title={t('auth.nameTitle')} message={t('auth.nameMessage')} />
        <DisplayNameField control={form.control} onSubmit={handleContinue} />
      </Card>
      <Button mode="text" onPress={signOut.mutate}>
        {t('auth.useAnotherEmail')}
      </Button>
    </Screen>
  );
}
