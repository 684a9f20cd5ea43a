import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Button, SegmentedControl } from '../common';
import { APPEARANCE_BY_KIND } from './kindAppearances';

/**
 * `selection` is the result of `useDateSelection`. The kind is chosen here, in the footer, because the
 * calendar fills a small screen.
 */
export function DateSelectionButtons({ selection }) {
  const { t } = useTranslation();
  const { value, hasEntries, isSaving, isClearing, setValue, saveDates, clearDates } = selection;
  const getKindLabel = (kind) => t(`availability.dates.kinds.${kind}`);
  return (
    <>
      <SegmentedControl
        label={t('availability.dates.kind')}
        options={Object.keys(APPEARANCE_BY_KIND).map((kind) => ({
          value: kind,
          label: getKindLabel(kind),
        }))}
        value={value.kind}
        onValueChange={(kind) => setValue({ ...value, kind })}
      />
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
          {t('availability.dates.save', { kind: getKindLabel(value.kind) })}
        </Button>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  saveButton: { flex: 1 },
});
