import axios from 'axios';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import { OPACITY, RADIUS, SPACING } from '../src/constants/theme';
import { useApiMutation } from '../src/hooks/api/useApiMutation';
import { useServices } from '../src/services/ServicesContext';
import { apiUrl } from './apiUrl';

const DEMO_USERS = [
  { name: 'Amara', role: 'Ward manager', email: 'amara@example.com' },
  { name: 'Elena', role: 'Staff', email: 'elena@example.com' },
  { name: 'Marco', role: 'Cafe manager', email: 'marco@example.com' },
  { name: 'Nadia', role: 'Care home manager', email: 'nadia@example.com' },
  { name: 'Priya', role: 'Care home nurse', email: 'priya@example.com' },
];

/** The real code flow, with the code read from the dev server's mailbox. */
async function signInWithMailedCode({ api }, email) {
  await api.requestSignInCode({ email });
  const { data: mail } = await axios.get(`${apiUrl}/dev/mail`, { params: { to: email } });
  const [code] = mail.text.match(/\b\d{6}\b/);
  return api.verifySignInCode({ email, code });
}

/** One-tap logins to the dev server's demo teams, shown on the sign-in screen. */
export function DemoLogins() {
  const { colors } = useTheme();
  const { session } = useServices();
  const signIn = useApiMutation({ request: signInWithMailedCode, applyResult: session.start });
  const captionStyle = [styles.text, { color: colors.onSurfaceVariant }];

  return (
    <View style={styles.container}>
      <Text variant="labelMedium" style={captionStyle}>
        Or try a demo account
      </Text>
      <View style={[styles.row, signIn.isPending && styles.disabled]}>
        {DEMO_USERS.map(({ name, role, email }) => (
          <TouchableRipple
            key={email}
            role="button"
            aria-label={`Demo account: ${name}, ${role}`}
            borderless
            disabled={signIn.isPending}
            onPress={() => signIn.mutate(email)}
            style={[styles.login, { backgroundColor: colors.surfaceVariant }]}
          >
            <>
              <Text variant="labelLarge" style={[styles.text, { color: colors.primary }]}>
                {name}
              </Text>
              <Text variant="labelSmall" style={captionStyle}>
                {role}
              </Text>
            </>
          </TouchableRipple>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  disabled: { opacity: OPACITY.disabled },
  login: { flexGrow: 1, flexBasis: '30%', borderRadius: RADIUS.md, paddingVertical: SPACING.sm },
  text: { textAlign: 'center' },
});
