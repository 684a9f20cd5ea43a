import { useTranslation } from 'react-i18next';

import { Card, ChoiceChip, ChoiceChipGroup } from '../common';

/** Edits the `shiftTypeIds` of the selected dates. Empty `selectedIds` means any shift. */
export function DateShiftTypesCard({ shiftTypes, selectedIds, onChange }) {
  const { t } = useTranslation();
  const toggleId = (id) =>
    selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id];

  return (
    <Card>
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
    </Card>
  );
}
