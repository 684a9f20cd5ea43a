import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { ToneText } from '../display/ToneText';

/**
 * The line under a field: its react-hook-form `error`, or else its `hint`. `formatValue` gives the
 * text of the other person's value in a `stale` error of `useRecordForm`. `isInset` aligns the line
 * with the text of an outlined field.
 */
export function FieldMessage({
  error,
  hint,
  formatValue = (value) => String(value ?? ''),
  isInset = true,
  style,
}) {
  const { t } = useTranslation();
  const errorMessage =
    error?.type === 'stale'
      ? t('common.staleValue', { value: formatValue(error.remoteValue) || t('common.noValue') })
      : error?.message;
  useAnnouncement(errorMessage);
  const message = errorMessage || hint;
  if (!message) return null;
  return (
    <ToneText tone={error ? 'error' : 'muted'} style={[isInset && styles.inset, style]}>
      {message}
    </ToneText>
  );
}

const styles = StyleSheet.create({
  inset: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
});
