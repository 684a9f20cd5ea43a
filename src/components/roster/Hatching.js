import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

/** Diagonal lines `spacing` points apart, from the top left corner of a parent that clips them. */
export function Hatching({ width, height, spacing, opacity = 0.2, strokeWidth = 1.5 }) {
  const { colors } = useTheme();
  const path = Array.from(
    { length: Math.ceil((width + height) / spacing) },
    (_, index) => `M${index * spacing} 0l${-height} ${height}`,
  ).join('');

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path d={path} stroke={colors.outline} strokeOpacity={opacity} strokeWidth={strokeWidth} />
    </Svg>
  );
}
