import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { DARK_SHIFT_COLORS, LIGHT_SHIFT_COLORS } from './shiftColors';

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };

/** `sm`: inputs and chips. `md`: notes and options. `lg`: cards. `xl`: sheets. */
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 };

export const SIZES = {
  iconSmall: 16,
  icon: 24,
  iconLarge: 48,
  avatar: 40,
  chip: 40,
  touchTarget: 44,
  button: 48,
  header: 56,
  row: 60,
  selectedBorder: 2,
};

export const OPACITY = { pressed: 0.6, disabled: 0.45 };

export const TRANSITION_DURATION_MS = 150;

/** Text in a box of fixed width (chips, tab labels) scales with the system text size up to this. */
export const COMPACT_FONT_SCALE_LIMIT = 1.15;

/** Colours that are the same in both themes. */
const HERO_COLORS = {
  heroStart: '#1976D2',
  heroEnd: '#0D47A1',
  onHero: '#FFFFFF',
  heroDivider: 'rgba(255, 255, 255, 0.3)',
};

const LIGHT_PALETTE = {
  primary: '#1565C0',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3F2FD',
  onPrimaryContainer: '#0D47A1',
  background: '#F5F7FA',
  onBackground: '#1A1A1A',
  surface: '#FFFFFF',
  onSurface: '#1A1A1A',
  surfaceVariant: '#EEF1F5',
  onSurfaceVariant: '#5F6368',
  raisedSurface: '#FFFFFF',
  inverseSurface: '#26292E',
  inverseOnSurface: '#F5F7FA',
  inversePrimary: '#90CAF9',
  success: '#2E7D32',
  successContainer: '#E8F5E8',
  warning: '#9A4D00',
  warningContainer: '#FFF3E0',
  error: '#C62828',
  onError: '#FFFFFF',
  errorContainer: '#FFEBEE',
  outline: '#8A919D',
  outlineVariant: '#E3E6EB',
  backdrop: 'rgba(0, 0, 0, 0.45)',
};

const DARK_PALETTE = {
  primary: '#90CAF9',
  onPrimary: '#0D3A7A',
  primaryContainer: '#14365F',
  onPrimaryContainer: '#E3F2FD',
  background: '#121212',
  onBackground: '#E8E8E8',
  surface: '#1E1F22',
  onSurface: '#E8E8E8',
  surfaceVariant: '#2D2F33',
  onSurfaceVariant: '#B4B8BE',
  raisedSurface: '#2D2F33',
  inverseSurface: '#E8E8E8',
  inverseOnSurface: '#1A1A1A',
  inversePrimary: '#0D47A1',
  success: '#81C784',
  successContainer: '#1C3620',
  warning: '#FFB74D',
  warningContainer: '#402C10',
  error: '#F28B89',
  onError: '#451E1E',
  errorContainer: '#451E1E',
  outline: '#767676',
  outlineVariant: '#33363B',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

const MONTH_LABEL_FONT = { ...MD3LightTheme.fonts.labelSmall, letterSpacing: 0, fontWeight: '700' };

/**
 * Paper's type scale with bold headings and no letter spacing. `labelTiny` is for chip hours, and
 * `labelMonth` and `labelMonthDense` for the month grid's chips.
 */
export const FONTS = configureFonts({
  config: {
    displaySmall: { fontWeight: '700' },
    headlineMedium: { fontWeight: '700' },
    headlineSmall: { fontWeight: '700', fontSize: 22, lineHeight: 28 },
    titleLarge: { fontWeight: '700', fontSize: 19, lineHeight: 26 },
    titleMedium: { letterSpacing: 0, lineHeight: 22 },
    titleSmall: { letterSpacing: 0 },
    bodyLarge: { letterSpacing: 0, lineHeight: 22 },
    bodyMedium: { letterSpacing: 0 },
    bodySmall: { letterSpacing: 0, fontSize: 13, lineHeight: 18 },
    labelLarge: { letterSpacing: 0, fontSize: 15 },
    labelMedium: { letterSpacing: 0 },
    labelSmall: { letterSpacing: 0 },
    labelTiny: {
      ...MD3LightTheme.fonts.labelSmall,
      letterSpacing: 0,
      fontSize: 10,
      lineHeight: 13,
    },
    labelMonth: { ...MONTH_LABEL_FONT, fontSize: 9, lineHeight: 11 },
    labelMonthDense: { ...MONTH_LABEL_FONT, fontSize: 7, lineHeight: 7.5 },
  },
});

function createTheme(baseTheme, palette, shiftColors) {
  const { primary, onPrimary, primaryContainer, onPrimaryContainer, raisedSurface } = palette;
  return {
    ...baseTheme,
    fonts: FONTS,
    colors: {
      ...baseTheme.colors,
      ...HERO_COLORS,
      ...palette,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: onPrimaryContainer,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: onPrimaryContainer,
      onErrorContainer: palette.error,
      elevation: {
        level0: 'transparent',
        level1: palette.surface,
        level2: raisedSurface,
        level3: raisedSurface,
        level4: raisedSurface,
        level5: raisedSurface,
      },
    },
    /** `{ fill, text }` for each value of a shift type's `colour`. */
    shiftColors,
    /** `{ fill, text }` for each value of a component's `tone`. */
    tones: {
      neutral: { fill: palette.surfaceVariant, text: palette.onSurface },
      muted: { fill: palette.surfaceVariant, text: palette.onSurfaceVariant },
      primary: { fill: primaryContainer, text: primary },
      success: { fill: palette.successContainer, text: palette.success },
      warning: { fill: palette.warningContainer, text: palette.warning },
      error: { fill: palette.errorContainer, text: palette.error },
    },
    shadows: {
      card: '0 1px 2px rgba(16, 24, 40, 0.08)',
      floating: '0 6px 20px rgba(16, 24, 40, 0.2)',
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, LIGHT_PALETTE, LIGHT_SHIFT_COLORS);
export const darkTheme = createTheme(MD3DarkTheme, DARK_PALETTE, DARK_SHIFT_COLORS);
