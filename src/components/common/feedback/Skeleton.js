import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SIZES, SPACING } from '../../../constants/theme';
import { ListCard } from '../layout/Card';

const TITLE_WIDTHS = ['55%', '70%', '45%'];

/** A grey placeholder shape, for building the skeleton of a particular layout. */
export function SkeletonBlock({ width, height = SPACING.md, style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.block, { width, height, backgroundColor: colors.outlineVariant }, style]}
    />
  );
}

/** Announces that content is loading. Without children it draws a card of `rowCount` list rows. */
export function Skeleton({ rowCount = 5, style, children }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, style]}
    >
      {children ?? (
        <ListCard>
          {Array.from({ length: rowCount }, (_, index) => (
            <View key={index} style={styles.row}>
              <SkeletonBlock width={SIZES.avatar} height={SIZES.avatar} />
              <View style={styles.lines}>
                <SkeletonBlock width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
                <SkeletonBlock width="35%" height={SPACING.sm} />
              </View>
            </View>
          ))}
        </ListCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
  block: { borderRadius: RADIUS.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  lines: { flex: 1, gap: SPACING.sm },
});
