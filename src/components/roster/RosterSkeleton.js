import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { Skeleton, SkeletonBlock } from '../common';

const ROW_COUNT = 7;

/** Memoised, because its parent renders again as each of a roster's queries completes. */
export const RosterSkeleton = memo(function RosterSkeleton({ style }) {
  return (
    <Skeleton style={[styles.skeleton, style]}>
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <SkeletonBlock width="13%" />
          <SkeletonBlock height={SIZES.chip} style={styles.week} />
        </View>
      ))}
    </Skeleton>
  );
});

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  week: { flex: 1 },
});
