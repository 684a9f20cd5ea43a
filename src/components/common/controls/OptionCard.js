import { SPACING } from '../../../constants/theme';
import { useOptionStyle } from '../../../hooks/ui/useOptionStyle';
import { ListRow } from '../layout/ListRow';

/** One choice of several, with the radio role. It takes `ListRow`'s props. */
export function OptionCard({ selected, style, ...rowProps }) {
  const optionStyle = useOptionStyle(selected, SPACING.md);
  return (
    <ListRow
      role="radio"
      aria-checked={Boolean(selected)}
      showsChevron={false}
      style={[optionStyle, style]}
      {...rowProps}
    />
  );
}
