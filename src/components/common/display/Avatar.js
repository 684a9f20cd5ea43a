import { Avatar as PaperAvatar, useTheme } from 'react-native-paper';

import { COMPACT_FONT_SCALE_LIMIT, SIZES } from '../../../constants/theme';
import { getInitials } from '../../../utils/format/formatNames';

const FONT_SIZE_RATIO = 0.35;

const HASH_MULTIPLIER = 33;
const HASH_MODULUS = 65521;

function pickColorByName(name, palette) {
  const hash = [...name].reduce(
    (total, character) => (total * HASH_MULTIPLIER + character.codePointAt(0)) % HASH_MODULUS,
    0,
  );
  return palette[hash % palette.length];
}

/**
 * The initials of a person or team. A name has the same colour on every screen and phone, unless a
 * `tone` replaces it. Screen readers skip the avatar, as the name is always beside it.
 */
export function Avatar({ name, size = SIZES.avatar, tone }) {
  const { fonts, shiftColors, tones } = useTheme();
  const { fill, text } = tone ? tones[tone] : pickColorByName(name, Object.values(shiftColors));
  return (
    <PaperAvatar.Text
      aria-hidden
      label={getInitials(name)}
      size={size}
      color={text}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      style={{ backgroundColor: fill }}
      labelStyle={{ fontSize: size * FONT_SIZE_RATIO, fontWeight: fonts.titleSmall.fontWeight }}
    />
  );
}
