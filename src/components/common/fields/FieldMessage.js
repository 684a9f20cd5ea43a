import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { ToneText } from '../display/ToneText';

/** The line under a field: its react-hook-form `error`, or else its `hint`. */
export function FieldMessage({ error, hint }) {
  useAnnouncement(error?.message);
  const message = error?.message || hint;
  if (!message) return null;
  return (
    <ToneText tone={error ? 'error' : 'muted'} style={styles.message}>
      {message}
    </ToneText>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
});
