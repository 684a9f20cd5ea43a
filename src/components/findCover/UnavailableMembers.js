import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { Avatar, CollapsibleList, Icon, ListRow, ToneText, Touchable } from '../common';

/** The number of members who cannot take the shift, which expands to say why. */
export function UnavailableMembers({ entries }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={styles.container}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <ToneText variant="bodyMedium" style={styles.label}>
          {t('findCover.unavailable', { count: entries.length })}
        </ToneText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isExpanded && (
        <CollapsibleList
          items={entries}
          getKey={({ member }) => member.id}
          renderItem={({ member, leaveEntry, assignedShift }) => (
            <ListRow
              accessible
              leading={<Avatar name={member.displayName} tone="muted" />}
              title={member.displayName}
              value={leaveEntry ? t('findCover.onLeave') : assignedShift.shiftType.name}
              style={styles.row}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -SPACING.sm, marginBottom: -SPACING.xs },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
  },
  label: { flex: 1 },
  row: { minHeight: SIZES.button, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
