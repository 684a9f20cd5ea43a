import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SignInError } from '../../components/auth/SignInError';
import { Button, Card, CodeField, FormIntro, Note, Screen } from '../../components/common';
import { useRequestSignInCode, useVerifySignInCode } from '../../hooks/account/session';
import { showToast } from '../../services/toast';

/** After this many wrong attempts the server rejects the right code too, with the same error. */
const ATTEMPTS_PER_CODE = 5;

export function VerifyCodeScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { code: '' }, reValidateMode: 'onSubmit' });
  const verifyCode = useVerifySignInCode();
  const requestCode = useRequestSignInCode();
  const [error, setError] = useState(null);
  const [wrongCodeCount, setWrongCodeCount] = useState(0);
  const isCodeLocked = wrongCodeCount >= ATTEMPTS_PER_CODE && error?.code === 'invalid_code';

  function handleVerifyError(verifyError) {
    setError(verifyError);
    if (verifyError.code !== 'invalid_code') return;
    setWrongCodeCount((count) => count + 1);
    // Each digit typed into a full field would submit the wrong code again and use an attempt.
    form.reset();
  }

  const handleVerify = form.handleSubmit(({ code }) => {
    setError(null);
    verifyCode.mutate({ email, code }, { onError: handleVerifyError });
  });

  function handleCodeResent() {
    form.reset();
    setWrongCodeCount(0);
    showToast({ type: 'success', message: t('auth.codeResent') });
  }

  function handleResend() {
    setError(null);
    requestCode.mutate({ email }, { onSuccess: handleCodeResent, onError: setError });
  }

  return (
    <Screen
      title={t('auth.signIn')}
      offlineMessage={null}
      footer={
        <Button loading={verifyCode.isPending} onPress={handleVerify}>
          {t('auth.continue')}
        </Button>
      }
    >
      <Card>
        <FormIntro title={t('auth.codeTitle')} message={t('auth.codeMessage', { email })} />
        <CodeField
          control={form.control}
          name="code"
          label={t('auth.code')}
          incompleteMessage={t('auth.incompleteCode')}
          icon="shield-key-outline"
          inputMode="numeric"
          autoComplete="one-time-code"
          onComplete={handleVerify}
          onSubmitEditing={handleVerify}
        />
        {isCodeLocked ? (
          <Note
            tone="error"
            title={t('auth.codeLockedTitle')}
            message={t('auth.codeLockedMessage')}
          />
        ) : (
          <SignInError error={error} />
        )}
      </Card>
      <Button mode="text" loading={requestCode.isPending} onPress={handleResend}>
        {t('auth.resendCode')}
      </Button>
    </Screen>
  );
}
