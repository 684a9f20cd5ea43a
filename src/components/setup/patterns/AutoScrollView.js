import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';

/** A screen's content that scrolls down to `targetRef`, if it is hidden, when `targetKey` changes. */
export function AutoScrollView({ targetRef, targetKey, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewport = useRef({ offset: 0, height: Infinity });

  useEffect(() => {
    targetRef.current.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minimumOffset = top + height + SPACING.xl - viewport.current.height;
      if (minimumOffset > viewport.current.offset) {
        scrollViewRef.current?.scrollTo({ y: minimumOffset });
      }
    });
  }, [targetRef, targetKey]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y)}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
