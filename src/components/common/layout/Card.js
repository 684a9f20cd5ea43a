import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../../constants/theme';

/** A padded surface that spaces its children. */
export function Card({ style, ...props }) {
  const { colors, shadows } = useTheme();
  const themedStyle = { backgroundColor: colors.surface, boxShadow: shadows.card };
  return <View style={[styles.card, themedStyle, style]} {...props} />;
}

/** A card of rows, with a divider between each child and the next. */
export function ListCard({ style, children }) {
  return (
    <Card style={[styles.listCard, style]}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key}>
          {index > 0 && <Divider bold horizontalInset />}
          {child}
        </View>
      ))}
    </Card>
  );
}

/** Wraps row `index` of `count` in a virtualised list, so that the rows look like a `ListCard`. */
export function ListCardItem({ index, count, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.surface },
        index === 0 && styles.firstItem,
        index === count - 1 && styles.lastItem,
      ]}
    >
      {index > 0 && <Divider bold horizontalInset />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.lg, padding: SPACING.lg, gap: SPACING.md },
  listCard: { padding: 0, gap: 0 },
  firstItem: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  lastItem: { borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg },
});
