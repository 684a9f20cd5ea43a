import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../../constants/theme';
import { Button, ButtonRow } from '../controls/Button';
import { Overlay } from './Overlay';
import { ToneText } from '../display/ToneText';

/**
 * Asks before an action; `message` states its consequence. `destructive`, `loading` and
 * `requiresConnection` apply to the confirm button. An action in progress cannot be cancelled. Without `onConfirm` it only informs.
 */
export function ConfirmDialog({
  visible = true,
  title,
  message,
  cancelLabel,
  confirmLabel,
  destructive,
  loading,
  requiresConnection,
  onConfirm,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  // Not a percentage: on iOS Paper wraps the dialog in a view that is only as tall as its content.
  const maxHeight = windowHeight - insets.top - insets.bottom - 2 * SPACING.xl;

  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <Dialog
        visible
        onDismiss={onDismiss}
        style={[styles.dialog, { maxHeight, backgroundColor: colors.surface }]}
      >
        <Dialog.Title>{title}</Dialog.Title>
        <ScrollView contentContainerStyle={styles.content}>
          {message ? <ToneText variant="bodyLarge">{message}</ToneText> : null}
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <ButtonRow>
            <Button mode="outlined" disabled={loading} onPress={onDismiss}>
              {cancelLabel ?? t('common.cancel')}
            </Button>
            {onConfirm && (
              <Button
                destructive={destructive}
                loading={loading}
                requiresConnection={requiresConnection}
                onPress={onConfirm}
              >
                {confirmLabel}
              </Button>
            )}
          </ButtonRow>
        </View>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: RADIUS.xl, marginHorizontal: SPACING.lg },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
  actions: { padding: SPACING.xl },
});
