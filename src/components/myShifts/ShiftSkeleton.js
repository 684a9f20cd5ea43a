import { StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { Skeleton, SkeletonBlock } from '../common';

const HERO_HEIGHT = 160;

/** The outline of a shift's hero card above a list. */
export function ShiftSkeleton() {
  return (
    <>
      <SkeletonBlock height={HERO_HEIGHT} style={styles.hero} />
      <Skeleton rowCount={4} />
    </>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: RADIUS.lg },
});
