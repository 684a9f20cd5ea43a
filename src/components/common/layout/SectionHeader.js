import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SIZES, SPACING } from '../../../constants/theme';
import { ToneText } from '../display/ToneText';

/** A heading above a card. `detail` (text) or `action` (a compact text button) goes on its right. */
export function SectionHeader({ title, detail, action, style }) {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="titleMedium" style={styles.title}>
        {title}
      </Text>
      {detail ? <ToneText variant="titleSmall">{detail}</ToneText> : null}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins let the action be a full touch target without widening the screen's gaps.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1, paddingVertical: SPACING.sm, fontWeight: '700' },
  action: { marginRight: -SPACING.sm },
});
