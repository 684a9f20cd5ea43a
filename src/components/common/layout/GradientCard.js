import { LinearGradient } from 'expo-linear-gradient';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../../constants/theme';

/** The hero gradient. Paper's `Text` and `Divider` inside it are drawn in white. */
export function GradientCard({ style, onLayout, children }) {
  const theme = useTheme();
  const heroTheme = useMemo(() => {
    const { onHero, heroDivider } = theme.colors;
    return {
      ...theme,
      colors: { ...theme.colors, onSurface: onHero, outlineVariant: heroDivider },
    };
  }, [theme]);

  return (
    <LinearGradient
      colors={[theme.colors.heroStart, theme.colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      onLayout={onLayout}
      style={[styles.card, style]}
    >
      <ThemeProvider theme={heroTheme}>{children}</ThemeProvider>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.lg, padding: SPACING.lg, gap: SPACING.md },
});
