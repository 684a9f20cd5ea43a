import { useController } from 'react-hook-form';

import { OutlinedInput } from './OutlinedInput';

/** A text field of a form. `normalize` rewrites the text as it is typed or pasted. */
export function TextField({ control, name, rules, normalize = String, ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });

  return (
    <OutlinedInput
      ref={ref}
      value={value}
      error={error}
      onChangeText={(text) => onChange(normalize(text))}
      onBlur={onBlur}
      {...inputProps}
    />
  );
}
