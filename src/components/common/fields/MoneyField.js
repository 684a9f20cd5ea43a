import { useLocales } from 'expo-localization';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';

import { LIMITS } from '../../../constants/limits';
import {
  formatMoney,
  formatPlainAmount,
  getCurrencySymbol,
} from '../../../utils/format/formatMoney';
import { parseMoney } from '../../../utils/money';
import { OutlinedInput } from './OutlinedInput';

const EXAMPLE_AMOUNT = 1260;

/** A field whose form value is an amount in the minor unit of `currency`. Blank text stands for null. */
export function MoneyField({
  control,
  name,
  currency,
  maximum = LIMITS.hourlyRate,
  ...inputProps
}) {
  const { t } = useTranslation();
  const [{ decimalSeparator }] = useLocales();
  const parseText = (text) => parseMoney(text, currency, decimalSeparator);

  function validateAmount(amount) {
    if (Number.isNaN(amount)) {
      return t('team.pay.invalidAmount', { example: formatPlainAmount(EXAMPLE_AMOUNT, currency) });
    }
    return (
      amount <= maximum || t('team.pay.amountTooLarge', { maximum: formatMoney(maximum, currency) })
    );
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: validateAmount } });
  // Keeps text such as "12," on screen for as long as it stands for the form's value.
  const [typedText, setTypedText] = useState('');

  function handleChangeText(text) {
    setTypedText(text);
    onChange(parseText(text));
  }

  // Shows how valid text was read.
  function handleBlur() {
    if (!Number.isNaN(value)) setTypedText('');
    onBlur();
  }

  return (
    <OutlinedInput
      ref={ref}
      inputMode="decimal"
      left={<TextInput.Affix text={getCurrencySymbol(currency)} />}
      value={
        Object.is(parseText(typedText), value) ? typedText : formatPlainAmount(value, currency)
      }
      error={
        error?.type === 'stale'
          ? { ...error, remoteValue: formatPlainAmount(error.remoteValue, currency) }
          : error
      }
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      {...inputProps}
    />
  );
}
