import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACING } from '../../../constants/theme';
import { addCalendarDays } from '../../../utils/time/dates';
import { useServices } from '../../../services/ServicesContext';
import { formatLongDate } from '../../../utils/format/formatDates';
import { ShiftPalette, ToneText } from '../../common';
import { useChangeAnnouncement } from '../../../hooks/ui/useChangeAnnouncement';

/** Sets the selected day of a cycle. `editor` is the result of `useCycleEditor`. */
export function DayPalette({ editor, shiftTypes, anchorDate }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { cycle, selectedIndex } = editor;
  const number = selectedIndex + 1;
  const caption =
    selectedIndex < cycle.length
      ? t('setup.patternEditor.changeDay', { number })
      : t('setup.patternEditor.nextDay', { number });
  useChangeAnnouncement(caption);

  function handleSelect(shiftType) {
    Keyboard.dismiss();
    haptics.playSelection();
    editor.setSelectedDay(shiftType?.id ?? null);
  }

  return (
    <View style={styles.palette}>
      <View style={styles.caption}>
        <Text variant="titleSmall">{caption}</Text>
        <ToneText>{formatLongDate(addCalendarDays(anchorDate, selectedIndex))}</ToneText>
      </View>
      <ShiftPalette
        shiftTypes={shiftTypes}
        emptyOption={{ label: t('common.off'), icon: 'home-outline' }}
        selectedId={cycle[selectedIndex]}
        onSelect={handleSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  palette: { gap: SPACING.sm },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
  },
});
