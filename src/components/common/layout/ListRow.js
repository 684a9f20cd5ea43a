import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../../constants/theme';
import { useIsDisabled } from '../../../hooks/ui/useIsDisabled';
import { Icon } from '../display/Icon';
import { ToneText } from '../display/ToneText';
import { Touchable } from '../controls/Touchable';

/**
 * From left to right: `icon` or `leading`; `title` with `titleAccessory`, above `subtitle`; `value`
 * (text) or `trailing`; and a chevron if the row can be pressed. Other props go to the container.
 */
export function ListRow({
  icon,
  destructive,
  iconTone = destructive ? 'error' : 'muted',
  leading,
  title,
  titleAccessory,
  subtitle,
  subtitleTone,
  value,
  trailing,
  disabled,
  requiresConnection,
  onPress,
  showsChevron = Boolean(onPress) && !destructive,
  style,
  ...containerProps
}) {
  const isDisabled = useIsDisabled({ disabled, requiresConnection });
  const Container = onPress ? Touchable : View;
  const pressProps = onPress && { onPress, disabled: isDisabled };

  return (
    <Container style={[styles.row, style]} {...pressProps} {...containerProps}>
      {icon ? <Icon name={icon} tone={iconTone} /> : leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <ToneText
            variant="titleMedium"
            tone={destructive ? 'error' : 'neutral'}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </ToneText>
          {titleAccessory}
        </View>
        {subtitle ? <ToneText tone={subtitleTone}>{subtitle}</ToneText> : null}
      </View>
      {value ? (
        <ToneText variant="bodyMedium" style={styles.value}>
          {value}
        </ToneText>
      ) : null}
      {trailing}
      {showsChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" />
        </View>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.row,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + SPACING.xxs,
  },
  text: { flex: 1, gap: SPACING.xxs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
  chevron: { marginHorizontal: -SPACING.xs },
});
