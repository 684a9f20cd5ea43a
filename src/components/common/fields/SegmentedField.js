import { useController } from 'react-hook-form';

import { FieldMessage } from './FieldMessage';
import { SegmentedControl } from '../controls/SegmentedControl';

/** A `SegmentedControl` of a form. `getLabel` gives the text of each of `values`. */
export function SegmentedField({ control, name, label, values, getLabel }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <>
      <SegmentedControl
        label={label}
        options={values.map((value) => ({ value, label: getLabel(value) }))}
        value={field.value}
        onValueChange={field.onChange}
      />
      <FieldMessage isInset={false} error={fieldState.error} formatValue={getLabel} />
    </>
  );
}
