import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreferencesStore } from '../../stores/preferencesStore';
import { IconButton, SegmentedControl, Sheet } from '../common';

const SCOPES = ['selectedTeam', 'allTeams'];

/** A header action that chooses whether My Shifts covers the selected team or all of them. */
export function ShiftScopeButton() {
  const { t } = useTranslation();
  const { shiftScope, setShiftScope } = usePreferencesStore();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('myShifts.scopes.label');

  function handleChange(scope) {
    setShiftScope(scope);
    setIsOpen(false);
  }

  return (
    <>
      <IconButton
        icon="layers-outline"
        label={label}
        tonal={shiftScope === 'allTeams'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={label} onDismiss={() => setIsOpen(false)}>
        <SegmentedControl
          label={label}
          options={SCOPES.map((value) => ({ value, label: t(`myShifts.scopes.${value}`) }))}
          value={shiftScope}
          onValueChange={handleChange}
        />
      </Sheet>
    </>
  );
}
