import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isValidLabel, suggestLabel } from '../../scheduling/shifts/labels';
import { TextField } from '../common';

/** The field `label`. While its value is null, it shows the label that the server will give `name`. */
export function LabelField({ control, storedLabel, otherShiftTypes }) {
  const { t } = useTranslation();
  const [name, label] = useWatch({ control, name: ['name', 'label'] });

  function validate(text) {
    if (text === null || text === storedLabel) return true;
    if (!isValidLabel(text.trim())) return t('shift.label.length');
    const key = text.trim().toLowerCase();
    return (
      otherShiftTypes.every((other) => other.label.toLowerCase() !== key) || t('shift.label.taken')
    );
  }

  return (
    <TextField
      control={control}
      name="label"
      label={t('shift.label.label')}
      value={label ?? suggestLabel(name.trim(), otherShiftTypes)}
      rules={{ validate }}
      autoCorrect={false}
      autoComplete="off"
      selectTextOnFocus
      returnKeyType="done"
    />
  );
}
