import { darkTheme, lightTheme } from './theme';

const MINIMUM_CONTRAST_RATIO = 4.5;

/** Returns the WCAG relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio({ fill, text }) {
  const luminances = [fill, text].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_themeName, { colors, shiftColors, tones }) => {
  const colorPairs = {
    ...shiftColors,
    ...tones,
    button: { fill: colors.primary, text: colors.onPrimary },
    destructiveButton: { fill: colors.error, text: colors.onError },
    hero: { fill: colors.heroStart, text: colors.onHero },
    secondaryText: { fill: colors.background, text: colors.onSurfaceVariant },
    toastAction: { fill: colors.inverseSurface, text: colors.inversePrimary },
  };

  test.each(Object.entries(colorPairs))('%s text has a contrast of 4.5:1', (_name, pair) => {
    expect(getContrastRatio(pair)).toBeGreaterThanOrEqual(MINIMUM_CONTRAST_RATIO);
  });
});
