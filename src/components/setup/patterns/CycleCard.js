import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { LIMITS } from '../../../constants/limits';
import { COMPACT_FONT_SCALE_LIMIT, RADIUS, SIZES, SPACING } from '../../../constants/theme';
import { indexById } from '../../../utils/collections';
import { formatCycleHours } from '../formatSetup';
import { Card, FieldMessage, Icon, ShiftChip, Stepper, ToneText, Touchable } from '../../common';
import { cycleStyles } from './cycleLayout';

function DayButton({ editor, selectedDayRef, index, label, children }) {
  const isSelected = index === editor.selectedIndex;
  return (
    <Touchable
      ref={isSelected ? selectedDayRef : undefined}
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => editor.selectDay(index)}
      style={cycleStyles.day}
    >
      <ToneText
        variant="labelSmall"
        tone={isSelected ? 'primary' : 'muted'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {index + 1}
      </ToneText>
      {children}
    </Touchable>
  );
}

function NextDayChip({ selected }) {
  const { colors } = useTheme();
  const borderStyle = selected
    ? { borderColor: colors.primary, borderWidth: SIZES.selectedBorder }
    : { borderColor: colors.outline, borderWidth: 1, borderStyle: 'dashed' };
  return (
    <View style={[styles.nextDay, borderStyle]}>
      {!selected && <Icon name="plus" size={SIZES.iconSmall} />}
    </View>
  );
}

/** `error` is a sparse array when the server's field error names one day, as in `cycle[2]`. */
function CycleError({ error, shiftTypesById }) {
  const { t } = useTranslation();
  const formatCycle = (cycle) =>
    cycle.map((id) => shiftTypesById.get(id)?.label ?? t('common.off')).join(', ');
  const dayError = Array.isArray(error) && {
    message: t('setup.patternEditor.deletedShift', { number: error.findIndex(Boolean) + 1 }),
  };
  return <FieldMessage isInset={false} error={dayError || error} formatValue={formatCycle} />;
}

/** A cycle's length, hours and days. `editor` is the result of `useCycleEditor`. */
export function CycleCard({ editor, shiftTypes, error, selectedDayRef }) {
  const { t } = useTranslation();
  const { cycle, selectedIndex, isFull } = editor;
  const shiftTypesById = indexById(shiftTypes);
  const dayProps = { editor, selectedDayRef };

  function renderDay(shiftTypeId, index) {
    const shiftType = shiftTypesById.get(shiftTypeId);
    const shift = shiftType?.name ?? t('common.off');
    const label = t('setup.patternEditor.day', { number: index + 1, shift });
    return (
      <DayButton key={index} {...dayProps} index={index} label={label}>
        <ShiftChip shiftType={shiftType} selected={index === selectedIndex} />
      </DayButton>
    );
  }

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.title}>
          <Text role="heading" variant="titleMedium">
            {t('setup.patternEditor.cycle')}
          </Text>
          <ToneText>
            {cycle.length > 0
              ? formatCycleHours(cycle, shiftTypes)
              : t('setup.patternEditor.emptyCycle')}
          </ToneText>
        </View>
        <Stepper
          label={t('setup.patternEditor.cycleLength')}
          value={cycle.length}
          valueText={t('setup.patterns.days', { count: cycle.length })}
          maximum={LIMITS.cycleDays}
          onValueChange={editor.setLength}
        />
      </View>
      <View
        role="radiogroup"
        aria-label={t('setup.patternEditor.cycle')}
        style={[cycleStyles.grid, styles.days]}
      >
        {cycle.map(renderDay)}
        {!isFull && (
          <DayButton
            {...dayProps}
            index={cycle.length}
            label={t('setup.patternEditor.nextDay', { number: cycle.length + 1 })}
          >
            <NextDayChip selected={selectedIndex === cycle.length} />
          </DayButton>
        )}
      </View>
      {isFull && (
        <ToneText>{t('setup.patternEditor.limitReached', { maximum: LIMITS.cycleDays })}</ToneText>
      )}
      <CycleError error={error} shiftTypesById={shiftTypesById} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  days: { rowGap: SPACING.sm },
  nextDay: {
    width: SIZES.chip,
    maxWidth: '100%',
    height: SIZES.chip,
    borderRadius: RADIUS.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
