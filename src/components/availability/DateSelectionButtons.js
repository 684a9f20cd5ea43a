import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Button } from '../common';

/**
 * `selection` is the result of `useDateSelection`. Save names the selected kind, whose tiles are below
 * the fold on a small screen.
 */
export function DateSelectionButtons({ selection }) {
  const { t } = useTranslation();
  const { value, hasEntries, isSaving, isClearing, saveDates, clearDates } = selection;
  return (
    <View style={styles.row}>
      {hasEntries && (
        <Button
          requiresConnection
          mode="outlined"
          disabled={isSaving}
          loading={isClearing}
          onPress={clearDates}
        >
          {t('availability.dates.clear')}
        </Button>
      )}
      <Button
        requiresConnection
        disabled={isClearing}
        loading={isSaving}
        onPress={saveDates}
        style={styles.saveButton}
      >
        {t('availability.dates.save', { kind: t(`availability.dates.kinds.${value.kind}`) })}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  saveButton: { flex: 1 },
});
