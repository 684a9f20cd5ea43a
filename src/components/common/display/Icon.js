import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from 'react-native-paper';

import { SIZES } from '../../../constants/theme';

/** A decorative icon, hidden from screen readers. `color` overrides `tone`. */
export function Icon({ name, size = SIZES.icon, tone = 'muted', color }) {
  const { tones } = useTheme();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? tones[tone].text} />
  );
}
