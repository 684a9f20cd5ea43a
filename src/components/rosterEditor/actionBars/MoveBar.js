import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { COMPACT_FONT_SCALE_LIMIT, SPACING } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { useStableCallback } from '../../../hooks/ui/useStableCallback';
import { getAssignedShift } from '../../../scheduling/roster/rosterContext';
import { getFirstName } from '../../../scheduling/shifts/labels';
import { formatShortDate } from '../../../utils/format/formatDates';
import { Button, ShiftChip, ToneText } from '../../common';

/** The footer while `assignment` waits for the cell to move to. Android's back button cancels too. */
export function MoveBar({ context, assignment: { membershipId, date }, onCancel }) {
  const { t } = useTranslation();
  const shift = getAssignedShift(context, membershipId, date);
  const title = t('shift.move.title', {
    name: getFirstName(context.membersById.get(membershipId).displayName),
    shiftName: shift.shiftType.name,
    date: formatShortDate(date),
  });
  const hint = t('shift.move.hint');
  const handleBackPress = useStableCallback(() => {
    onCancel();
    return true;
  });

  useAnnouncement(`${title}. ${hint}`);
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
      return () => subscription.remove();
    }, [handleBackPress]),
  );

  return (
    <View style={styles.bar}>
      <ShiftChip shift={shift} />
      <View style={styles.text}>
        <Text
          variant="titleSmall"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {title}
        </Text>
        <ToneText maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>{hint}</ToneText>
      </View>
      <Button compact mode="text" onPress={onCancel}>
        {t('common.cancel')}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
