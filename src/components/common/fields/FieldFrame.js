import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { RADIUS, SIZES, SPACING } from '../../../constants/theme';
import { Icon } from '../display/Icon';
import { ToneText } from '../display/ToneText';
import { Touchable } from '../controls/Touchable';
import { FieldMessage } from './FieldMessage';

/** Gives a picker the outline, label and message of a text field. */
export function FieldFrame({ label, error, hint, formatValue, style, children }) {
  const { colors } = useTheme();
  return (
    <View style={style}>
      <View style={[styles.outline, { borderColor: error ? colors.error : colors.outline }]}>
        {children}
        <ToneText
          aria-hidden
          variant="labelMedium"
          tone={error ? 'error' : 'muted'}
          numberOfLines={1}
          style={[styles.label, { backgroundColor: colors.surface }]}
        >
          {label}
        </ToneText>
      </View>
      <FieldMessage error={error} hint={hint} formatValue={formatValue} />
    </View>
  );
}

/** A field that shows the text of `value` and opens a picker. */
export function FieldButton({ icon, trailingIcon, value, onPress, ...frameProps }) {
  const { t } = useTranslation();
  const valueText = frameProps.formatValue(value);
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={t('common.fieldValue', { label: frameProps.label, value: valueText })}
        onPress={onPress}
        style={styles.button}
      >
        {icon && <Icon name={icon} />}
        <Text variant="bodyLarge" style={styles.value}>
          {valueText}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Paper's outlined input leaves the same margin for its label.
  outline: { marginTop: 6, borderWidth: 1, borderRadius: RADIUS.sm },
  label: {
    position: 'absolute',
    top: 0,
    transform: [{ translateY: '-50%' }],
    left: 11,
    paddingHorizontal: SPACING.xs,
    fontWeight: '400',
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.lg - 1,
  },
  value: { flex: 1, paddingVertical: SPACING.md },
});
