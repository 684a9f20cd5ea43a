import { StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { Skeleton, SkeletonBlock } from '../common';

const CARD_HEIGHTS = [160, 108, 184];

/** The outline of a shift's hero card and the two cards below it. */
export function ShiftSkeleton() {
  return (
    <Skeleton>
      {CARD_HEIGHTS.map((height) => (
        <SkeletonBlock key={height} height={height} style={styles.card} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.lg },
});
