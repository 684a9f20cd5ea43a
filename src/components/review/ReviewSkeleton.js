import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { Card, Skeleton, SkeletonBlock } from '../common';

const TILE_COUNT = 4;
const ROW_COUNT = 7;

/** Memoised, because Review renders again as each of its queries completes. */
export const ReviewSkeleton = memo(function ReviewSkeleton() {
  return (
    <Skeleton>
      <View style={styles.tiles}>
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <Card key={index} style={styles.tile}>
            <SkeletonBlock width={SIZES.icon} height={SIZES.iconSmall} />
            <SkeletonBlock width="100%" height={SPACING.sm} />
          </Card>
        ))}
      </View>
      <Card style={styles.table}>
        <SkeletonBlock height={SIZES.touchTarget} style={styles.scopes} />
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width="18%" />
            <SkeletonBlock style={styles.figures} />
          </View>
        ))}
      </Card>
    </Skeleton>
  );
});

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1, alignItems: 'center' },
  table: { gap: SPACING.xxl, paddingBottom: SPACING.xl },
  row: { flexDirection: 'row', gap: SPACING.lg },
  figures: { flex: 1 },
  scopes: { borderRadius: RADIUS.pill },
});
