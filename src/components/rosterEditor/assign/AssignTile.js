import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SIZES, SPACING } from '../../../constants/theme';
import { useTimeFormat } from '../../../hooks/time/useTimeFormat';
import { useOptionStyle } from '../../../hooks/ui/useOptionStyle';
import { Icon, ShiftChip, ToneText, Touchable } from '../../common';

function describeCover(t, { assignedCount, requiredCount, gapCount }) {
  if (gapCount > 0) return t('rosterViews.cover.needs', { gapCount });
  return requiredCount > 0 && `${assignedCount}/${requiredCount}`;
}

/** An option of the Assign sheet at half its width, for a team with many shift types. */
export function AssignTile({ shift, cover, isPreferred, skillText, selected, onPress }) {
  const { t } = useTranslation();
  const { formatShiftRange } = useTimeFormat();
  const optionStyle = useOptionStyle(selected, SPACING.xs);
  const { name } = shift.shiftType;
  const coverText = describeCover(t, cover);
  const coverTone = cover.gapCount > 0 ? 'error' : 'muted';
  const description = [
    name,
    isPreferred && t('roster.assign.preferred'),
    formatShiftRange(shift),
    skillText,
    coverText,
  ];

  return (
    <View style={styles.column}>
      <Touchable
        role="radio"
        aria-checked={selected}
        aria-label={description.filter(Boolean).join(', ')}
        onPress={onPress}
        style={[optionStyle, styles.tile, { paddingVertical: optionStyle.paddingHorizontal }]}
      >
        <ShiftChip shift={shift} />
        <View style={styles.text}>
          <Text variant="labelLarge" numberOfLines={1}>
            {name}
          </Text>
          {coverText && (
            <ToneText
              variant="labelMedium"
              tone={skillText ? 'success' : coverTone}
              numberOfLines={1}
            >
              {skillText || coverText}
            </ToneText>
          )}
        </View>
        {isPreferred && <Icon name="heart" size={SIZES.iconSmall} tone="success" />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: '50%', padding: SPACING.xs },
  tile: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
