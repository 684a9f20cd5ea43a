import { Switch } from 'react-native-paper';

import { useIsDisabled } from '../../../hooks/ui/useIsDisabled';
import { ListRow } from '../layout/ListRow';

/** A `ListRow` that ends in a switch. */
export function SwitchRow({ value, onValueChange, disabled, requiresConnection, ...rowProps }) {
  const isDisabled = useIsDisabled({ disabled, requiresConnection });
  return (
    <ListRow
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          disabled={isDisabled}
          onValueChange={onValueChange}
        />
      }
      {...rowProps}
    />
  );
}
