import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Text, ThemeProvider, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignInError } from '../components/auth/SignInError';
import {
  Button,
  FormIntro,
  GradientCard,
  RosterIllustration,
  TextField,
} from '../components/common';
import { lightTheme, RADIUS, SPACING } from '../constants/theme';
import { useRequestSignInCode } from '../hooks/useAuth';
import { useServices } from '../services/ServicesContext';

const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

/** Takes the height that the form leaves, so it slides out of view when the keyboard opens. */
function Hero() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <GradientCard style={[styles.hero, { minHeight: insets.top + RADIUS.xl }]}>
      <View style={[styles.heroContent, { paddingTop: insets.top + SPACING.xl }]}>
        <ThemeProvider theme={lightTheme}>
          <RosterIllustration />
        </ThemeProvider>
        <Text role="heading" variant="displaySmall" style={styles.appName}>
          {t('common.appName')}
        </Text>
        <Text variant="bodyLarge">{t('auth.tagline')}</Text>
      </View>
    </GradientCard>
  );
}

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { SignInAccessory } = useServices();
  const form = useForm({ defaultValues: { email: '' } });
  const requestCode = useRequestSignInCode();
  const [error, setError] = useState(null);

  const handleSignIn = form.handleSubmit((values) => {
    const email = values.email.trim().toLowerCase();
    setError(null);
    requestCode.mutate(
      { email },
      { onSuccess: () => navigation.navigate('VerifyCode', { email }), onError: setError },
    );
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.surface }]}
    >
      {isFocused && <StatusBar style="light" />}
      <Hero />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.panel, { backgroundColor: colors.surface }]}
        contentContainerStyle={[styles.form, { paddingBottom: insets.bottom + SPACING.xl }]}
      >
        <FormIntro title={t('auth.signInTitle')} message={t('auth.signInMessage')} />
        <TextField
          control={form.control}
          name="email"
          label={t('auth.email')}
          rules={{ validate: (email) => EMAIL_PATTERN.test(email) || t('auth.invalidEmail') }}
          icon="email-outline"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={handleSignIn}
        />
        <SignInError error={error} />
        <Button loading={requestCode.isPending} onPress={handleSignIn}>
          {t('auth.signIn')}
        </Button>
        {SignInAccessory && <SignInAccessory />}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hero: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 0,
    padding: 0,
    marginBottom: -RADIUS.xl,
  },
  heroContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: RADIUS.xl + SPACING.xl,
  },
  appName: { marginTop: SPACING.xxl },
  panel: { flexGrow: 0, borderTopLeftRadius: RADIUS.xl, borderTopRightRadius: RADIUS.xl },
  form: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xl },
});
