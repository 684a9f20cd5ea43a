import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { ListRow } from '../../common';

/**
 * A row that shows a `summary` until it is tapped, and then its `hint` above its fields. It does not
 * close again, because a form validates only the fields that are mounted.
 */
export function ExpandingRow({ icon, title, summary, hint, children }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded) {
    return (
      <ListRow icon={icon} title={title} subtitle={summary} onPress={() => setIsExpanded(true)} />
    );
  }
  return (
    <>
      <ListRow icon={icon} title={title} subtitle={hint} />
      <View style={styles.fields}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: 0 },
});
