import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SIZES, SPACING } from '../../../constants/theme';
import { Icon } from '../display/Icon';
import { ToneText } from '../display/ToneText';
import { Touchable } from './Touchable';

/** A chip that shows a tick while selected. `role` is `checkbox`, `radio` or `button`. */
export function ChoiceChip({ label, icon, isSelected, role = 'checkbox', ...props }) {
  const { tones } = useTheme();
  const tone = isSelected ? 'primary' : 'muted';
  const iconName = isSelected ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, { backgroundColor: tones[tone].fill }]}
      {...props}
    >
      {iconName && <Icon name={iconName} size={SIZES.iconSmall} tone={tone} />}
      {label ? (
        <ToneText variant="labelLarge" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </ToneText>
      ) : null}
    </Touchable>
  );
}

/** A captioned group of `ChoiceChip`s, which wrap. `role` is `group` or `radiogroup`. */
export function ChoiceChipGroup({ label, role = 'group', children }) {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      <ToneText>{label}</ToneText>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.sm,
  },
  label: { flexShrink: 1 },
  group: { gap: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
