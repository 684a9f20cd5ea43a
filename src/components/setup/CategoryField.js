import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { suggestCategory } from '../../scheduling/shifts/shifts';
import { FieldMessage, SHIFT_CATEGORY_ICONS, ToneText } from '../common';
import { TileGroup } from './TileGroup';

/** The field `category`. While its value is null, the selection follows `start` and `end`. */
export function CategoryField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'category' });
  const [start, end] = useWatch({ control, name: ['start', 'end'] });
  const suggestedCategory = suggestCategory({ start, end });
  const formatCategory = (category) => t(`setup.categories.${category ?? suggestedCategory}`);
  const options = Object.entries(SHIFT_CATEGORY_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: formatCategory(value),
  }));

  return (
    <>
      <ToneText>{t('setup.shiftTypeEditor.categoryHint')}</ToneText>
      <TileGroup
        label={t('setup.shiftTypeEditor.category')}
        options={options}
        value={field.value ?? suggestedCategory}
        onValueChange={field.onChange}
      />
      <FieldMessage isInset={false} error={fieldState.error} formatValue={formatCategory} />
    </>
  );
}
