import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DisplayNameField } from '../../components/auth/DisplayNameField';
import { Button, Card, FormIntro, Screen, UnsavedChangesDialog } from '../../components/common';
import { useUpdateUser, useUser } from '../../hooks/account/user';
import { useUnsavedChangesGuard } from '../../hooks/ui/useUnsavedChangesGuard';

export function EditNameScreen() {
  const { t } = useTranslation();
  const { data: user } = useUser();
  const form = useForm({ defaultValues: { displayName: user?.displayName } });
  const guard = useUnsavedChangesGuard(form.formState.isDirty);
  const updateUser = useUpdateUser();

  const handleSave = form.handleSubmit(({ displayName }) => {
    updateUser.mutate({ displayName: displayName.trim() }, { form, onSuccess: guard.leaveScreen });
  });

  return (
    <Screen
      title={t('account.editName')}
      footer={
        <Button requiresConnection loading={updateUser.isPending} onPress={handleSave}>
          {t('common.save')}
        </Button>
      }
    >
      <Card>
        <FormIntro title={t('auth.nameTitle')} message={t('auth.nameMessage')} />
        <DisplayNameField control={form.control} onSubmit={handleSave} />
      </Card>
      <UnsavedChangesDialog guard={guard} />
    </Screen>
  );
}
