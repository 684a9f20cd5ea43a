import { Modal, StyleSheet, useColorScheme, View } from 'react-native';
import { Button, Text, ThemeProvider } from 'react-native-paper';

import { darkTheme, lightTheme, RADIUS, SPACING } from '../../src/constants/theme';
import { usePendingPurchaseStore } from './fakeBilling';

/** Takes the place of the store's own purchase dialog, so it renders outside the app. */
export function FakeStoreDialog() {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const resolveOutcome = usePendingPurchaseStore((state) => state.resolveOutcome);
  if (!resolveOutcome) return null;

  return (
    <Modal transparent onRequestClose={() => resolveOutcome('cancelled')}>
      <ThemeProvider theme={theme}>
        <View style={[styles.backdrop, { backgroundColor: theme.colors.backdrop }]}>
          <View style={[styles.dialog, { backgroundColor: theme.colors.raisedSurface }]}>
            <Text variant="titleLarge">Test store</Text>
            <Text variant="bodyMedium">Nothing is charged. Choose how this purchase ends.</Text>
            <Button mode="contained" onPress={() => resolveOutcome('approved')}>
              Approve purchase
            </Button>
            <Button mode="outlined" onPress={() => resolveOutcome('cancelled')}>
              Cancel purchase
            </Button>
            <Button textColor={theme.colors.error} onPress={() => resolveOutcome('failed')}>
              Fail purchase
            </Button>
          </View>
        </View>
      </ThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: SPACING.xxl },
  dialog: { borderRadius: RADIUS.xl, gap: SPACING.md, padding: SPACING.xl },
});
