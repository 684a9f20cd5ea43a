import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, ThemeProvider, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignInError } from '../../components/auth/SignInError';
import {
  Button,
  FormIntro,
  GradientCard,
  KeyboardFrame,
  RosterIllustration,
  TextField,
} from '../../components/common';
import { lightTheme, RADIUS, SPACING } from '../../constants/theme';
import { useRequestSignInCode } from '../../hooks/account/session';
import { useServices } from '../../services/ServicesContext';
import { SuspendedEditsNotice } from '../../components/rosterEditor/unsavedEdits/UnsavedEditsNotice';

const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

/** The hero's height, below the status bar, at which each of its parts fits at a `fontScale` of 1. */
const MINIMUM_HEIGHTS = { name: 120, illustration: 280 };

/** Takes the height that the form and the keyboard leave, and shows the parts that fit in it. */
function Hero() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(Infinity);

  return (
    <GradientCard
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height - insets.top)}
      style={[styles.hero, { paddingTop: insets.top }]}
    >
      {height >= MINIMUM_HEIGHTS.illustration * fontScale && (
        <ThemeProvider theme={lightTheme}>
          <RosterIllustration />
        </ThemeProvider>
      )}
      {height >= MINIMUM_HEIGHTS.name * fontScale && (
        <View style={styles.appName}>
          <Text role="heading" variant="displaySmall">
            {t('common.appName')}
          </Text>
          <Text variant="bodyLarge">{t('auth.tagline')}</Text>
        </View>
      )}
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
    <KeyboardFrame style={[styles.screen, { backgroundColor: colors.surface }]}>
      {isFocused && <StatusBar style="light" />}
      <Hero />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.panel, { backgroundColor: colors.surface }]}
        contentContainerStyle={[styles.form, { paddingBottom: insets.bottom + SPACING.xl }]}
      >
        <FormIntro title={t('auth.signInTitle')} message={t('auth.signInMessage')} />
        <SuspendedEditsNotice />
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
    </KeyboardFrame>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hero: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    borderRadius: 0,
    paddingBottom: RADIUS.xl,
    marginBottom: -RADIUS.xl,
  },
  appName: { alignItems: 'center' },
  panel: { flexGrow: 0, borderTopLeftRadius: RADIUS.xl, borderTopRightRadius: RADIUS.xl },
  form: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xl },
});
