import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { Card, ChoiceChip, ChoiceChipGroup, Icon, OptionTile } from '../common';
import { APPEARANCE_BY_KIND } from './kindAppearances';

function ShiftTypeChips({ shiftTypes, selectedIds, onChange }) {
  const { t } = useTranslation();
  const toggleId = (id) =>
    selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id];

  return (
    <ChoiceChipGroup label={t('availability.dates.shiftTypes')}>
      <ChoiceChip
        label={t('availability.dates.anyShift')}
        isSelected={selectedIds.length === 0}
        onPress={() => onChange([])}
      />
      {shiftTypes.map(({ id, name }) => (
        <ChoiceChip
          key={id}
          label={name}
          isSelected={selectedIds.includes(id)}
          onPress={() => onChange(toggleId(id))}
        />
      ))}
    </ChoiceChipGroup>
  );
}

/** Edits the `{ kind, shiftTypeIds }` of the selected dates. */
export function DateValueCard({ value, shiftTypes, onValueChange }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View role="radiogroup" aria-label={t('availability.dates.kind')} style={styles.kinds}>
        {Object.entries(APPEARANCE_BY_KIND).map(([kind, { icon, tone }]) => (
          <OptionTile
            key={kind}
            label={t(`availability.dates.kinds.${kind}`)}
            selected={kind === value.kind}
            onPress={() => onValueChange({ ...value, kind })}
            style={styles.kind}
          >
            <Icon name={icon} tone={tone} />
          </OptionTile>
        ))}
      </View>
      {shiftTypes.length > 1 && (
        <ShiftTypeChips
          shiftTypes={shiftTypes}
          selectedIds={value.shiftTypeIds}
          onChange={(shiftTypeIds) => onValueChange({ ...value, shiftTypeIds })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  kinds: { flexDirection: 'row', gap: SPACING.sm },
  kind: { flex: 1, justifyContent: 'center', minHeight: SIZES.row + SPACING.xs },
});
