import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { splitIntoWeeks } from '../../scheduling/roster/monthGrid';
import { formatDateRange } from '../../utils/format/formatDates';
import { Button, ChoiceChip, ChoiceChipGroup, Sheet, SwitchRow } from '../common';

/** Edits the `{ weekIndex, allowsSurplus }` of `useAutoFill`. Weeks that are over are not offered. */
export function OptionsSheet({ dates, options, onChange, onDismiss }) {
  const { t } = useTranslation();
  const today = useTeamToday();
  const weekChoices = splitIntoWeeks(dates).flatMap((week, weekIndex) =>
    week.at(-1) < today ? [] : { weekIndex, label: formatDateRange(week[0], week.at(-1)) },
  );
  const choices = [{ weekIndex: null, label: t('autoFill.options.wholeRoster') }, ...weekChoices];

  return (
    <Sheet
      title={t('autoFill.options.title')}
      footer={<Button onPress={onDismiss}>{t('autoFill.options.done')}</Button>}
      onDismiss={onDismiss}
    >
      {weekChoices.length > 1 && (
        <ChoiceChipGroup role="radiogroup" label={t('autoFill.options.period')}>
          {choices.map(({ weekIndex, label }) => (
            <ChoiceChip
              key={label}
              role="radio"
              label={label}
              isSelected={weekIndex === options.weekIndex}
              onPress={() => onChange({ ...options, weekIndex })}
            />
          ))}
        </ChoiceChipGroup>
      )}
      <View style={styles.row}>
        <SwitchRow
          title={t('autoFill.options.surplus')}
          subtitle={t('autoFill.options.surplusHint')}
          value={options.allowsSurplus}
          onValueChange={(allowsSurplus) => onChange({ ...options, allowsSurplus })}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.lg },
});
