import { Avatar as PaperAvatar, useTheme } from 'react-native-paper';

import { COMPACT_FONT_SCALE_LIMIT, SIZES } from '../../../constants/theme';
import { getInitials } from '../../../utils/format/formatNames';

const FONT_SIZE_RATIO = 0.35;

/** The initials of a person or team. Screen readers skip it, as the name is always beside it. */
export function Avatar({ name, size = SIZES.avatar, tone = 'primary' }) {
  const { fonts, tones } = useTheme();
  return (
    <PaperAvatar.Text
      aria-hidden
      label={getInitials(name)}
      size={size}
      color={tones[tone].text}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      style={{ backgroundColor: tones[tone].fill }}
      labelStyle={{ fontSize: size * FONT_SIZE_RATIO, fontWeight: fonts.titleSmall.fontWeight }}
    />
  );
}
