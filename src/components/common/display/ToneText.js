import { Text, useTheme } from 'react-native-paper';

/** Paper's `Text` in a tone's colour. The defaults give secondary text. */
export function ToneText({ tone = 'muted', variant = 'bodySmall', style, ...props }) {
  const { tones } = useTheme();
  return <Text variant={variant} style={[{ color: tones[tone].text }, style]} {...props} />;
}
