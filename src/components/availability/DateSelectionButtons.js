import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../common';

/** `selection` is the result of `useDateSelection`. */
export function DateSelectionButtons({ selection }) {
  const { t } = useTranslation();
  const { hasEntries, isSaving, isClearing, saveDates, clearDates } = selection;
  return (
    <ButtonRow>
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
      <Button requiresConnection disabled={isClearing} loading={isSaving} onPress={saveDates}>
        {t('common.save')}
      </Button>
    </ButtonRow>
  );
}
