import { StyleSheet } from 'react-native';

import { SIZES } from '../../../constants/theme';
import { SwitchRow } from '../controls/SwitchRow';

/** A `SwitchRow` that lines up with the fields of a sheet. */
export function FormSwitchRow(props) {
  return <SwitchRow {...props} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, paddingHorizontal: 0, paddingVertical: 0 },
});
