import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Text in one of the theme's fonts and a tone's colour. The defaults give secondary text. */
export function ToneText({ tone = 'muted', variant = 'bodySmall', style, ...props }) {
  const { fonts, tones } = useTheme();
  return (
    <Text style={[styles.text, fonts[variant], { color: tones[tone].text }, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  // Without these, a line that starts with an Arabic or Hebrew name would run from the right.
  text: { textAlign: 'left', writingDirection: 'ltr' },
});
