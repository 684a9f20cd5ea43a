import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { Button, ButtonRow, Card, ChoiceChip, ChoiceChipGroup, Icon, OptionTile } from '../common';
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

/** Edits the `{ kind, shiftTypeIds }` of the selected dates. `pendingUpdate` is the request in flight. */
export function DateValueCard({
  value,
  shiftTypes,
  canClear,
  pendingUpdate,
  onValueChange,
  onSave,
  onClear,
}) {
  const { t } = useTranslation();
  const isSaving = Boolean(pendingUpdate?.value);
  const isClearing = pendingUpdate !== null && !isSaving;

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
      <ButtonRow>
        {canClear && (
          <Button
            requiresConnection
            mode="outlined"
            disabled={isSaving}
            loading={isClearing}
            onPress={onClear}
          >
            {t('availability.dates.clear')}
          </Button>
        )}
        <Button requiresConnection disabled={isClearing} loading={isSaving} onPress={onSave}>
          {t('common.save')}
        </Button>
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  kinds: { flexDirection: 'row', gap: SPACING.sm },
  kind: { flex: 1, justifyContent: 'center', minHeight: SIZES.row + SPACING.xs },
});
