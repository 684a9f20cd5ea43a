import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseDecimal } from '../../../utils/formRules';
import { OutlinedInput } from './OutlinedInput';

/** A field whose form value is a number from 0 to `maximum`. Blank text stands for 0. */
export function DecimalField({ control, name, maximum, ...inputProps }) {
  const { t } = useTranslation();
  const validate = (number) => number <= maximum || t('common.validation.numberRange', { maximum });
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate } });
  // Keeps text such as "37," on screen for as long as it stands for the form's value.
  const [typedText, setTypedText] = useState('');

  function handleChangeText(text) {
    setTypedText(text);
    onChange(parseDecimal(text));
  }

  return (
    <OutlinedInput
      ref={ref}
      inputMode="decimal"
      value={Object.is(parseDecimal(typedText), value) ? typedText : String(value)}
      error={error}
      onChangeText={handleChangeText}
      onBlur={onBlur}
      {...inputProps}
    />
  );
}
