import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toTimes } from '../../scheduling/shifts/shiftForm';
import { hasValidBreak } from '../../scheduling/shifts/shifts';
import { formatDuration } from '../../utils/format/formatHours';
import { parseDecimal } from '../../utils/formRules';
import { ChoiceChip, ChoiceChipGroup, FieldMessage } from '../common';
import { OutlinedInput } from '../common/fields/OutlinedInput';

const PRESET_MINUTES = [0, 30, 60];

/** The field `breakMinutes`, for a shift that is not split. */
export function BreakField({ control }) {
  const { t } = useTranslation();
  const formatBreak = (minutes) =>
    minutes === 0 ? t('shift.break.none') : formatDuration(minutes);

  function validate(minutes, values) {
    if (values.isSplit || minutes === 0) return true;
    if (!Number.isInteger(minutes)) return t('shift.break.wholeMinutes');
    return hasValidBreak(toTimes(values)) || t('errors.fields.within_shift');
  }

  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'breakMinutes', rules: { validate } });
  // Null until Other is chosen. It stays on screen for as long as it stands for the form's value.
  const [typedText, setTypedText] = useState(null);
  const isTyped = typedText !== null && Object.is(parseDecimal(typedText), value);
  const isOther = isTyped || !PRESET_MINUTES.includes(value);

  function handlePresetPress(minutes) {
    setTypedText(null);
    onChange(minutes);
  }

  function handleChangeText(text) {
    setTypedText(text);
    onChange(parseDecimal(text));
  }

  return (
    <>
      <ChoiceChipGroup label={t('shift.break.label')} role="radiogroup">
        {PRESET_MINUTES.map((minutes) => (
          <ChoiceChip
            key={minutes}
            role="radio"
            label={formatBreak(minutes)}
            isSelected={!isOther && value === minutes}
            onPress={() => handlePresetPress(minutes)}
          />
        ))}
        <ChoiceChip
          role="radio"
          label={t('shift.break.other')}
          aria-label={t('shift.break.otherLabel')}
          isSelected={isOther}
          onPress={() => setTypedText(value ? String(value) : '')}
        />
      </ChoiceChipGroup>
      {isOther ? (
        <OutlinedInput
          label={t('shift.break.minutes')}
          inputMode="numeric"
          autoFocus={isTyped}
          selectTextOnFocus
          value={isTyped ? typedText : String(value)}
          error={error}
          onChangeText={handleChangeText}
        />
      ) : (
        <FieldMessage isInset={false} error={error} formatValue={formatBreak} />
      )}
    </>
  );
}
