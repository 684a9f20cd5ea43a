import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { allowShiftTypes, toMaxCounts } from '../../../scheduling/members/shiftLimits';
import { isEqual } from '../../../utils/recordChanges';
import { ChoiceChip, ChoiceChipGroup, ToneText } from '../../common';

const listIds = (shiftTypes) => shiftTypes.map(({ id }) => id);

/**
 * Switches shift types on and off in a member form's `shiftLimits`. A shift type whose required skill
 * is not in the form's `skillIds` is shown unchecked and disabled.
 */
export function ShiftTypesField({ control, member, shiftTypes, skills }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'shiftLimits' });
  const skillIds = useWatch({ control, name: 'skillIds' });
  const allowedIds = listIds(shiftTypes).filter((id) => field.value[id] !== 0);
  const nightIds = listIds(shiftTypes.filter(({ category }) => category === 'night'));
  // With one other shift type, switching that off is a single tap already.
  const offersNightsOnly = nightIds.length > 0 && shiftTypes.length - nightIds.length > 1;
  const isNightsOnly = isEqual(allowedIds, nightIds);

  const allowOnly = (ids) =>
    field.onChange(allowShiftTypes(shiftTypes, ids, toMaxCounts(member.shiftLimits)));

  const findMissingSkill = (requiredSkillId) =>
    skills.find(({ id }) => id === requiredSkillId && !skillIds[id]);

  function renderSkillHint({ id, name, requiredSkillId }) {
    const skill = findMissingSkill(requiredSkillId)?.name;
    if (!skill) return null;
    return <ToneText key={id}>{t('staff.shifts.needsSkill', { shift: name, skill })}</ToneText>;
  }

  function renderChip({ id, name, requiredSkillId }) {
    if (findMissingSkill(requiredSkillId)) {
      return <ChoiceChip key={id} disabled label={name} isSelected={false} />;
    }
    const isAllowed = allowedIds.includes(id);
    const toggledIds = isAllowed
      ? allowedIds.filter((otherId) => otherId !== id)
      : [...allowedIds, id];
    return (
      <ChoiceChip
        key={id}
        label={name}
        isSelected={isAllowed}
        onPress={() => allowOnly(toggledIds)}
        onLongPress={() => allowOnly([id])}
      />
    );
  }

  return (
    <>
      <ChoiceChipGroup
        label={t(shiftTypes.length > 2 ? 'staff.shifts.labelWithHint' : 'staff.shifts.label')}
      >
        {shiftTypes.map(renderChip)}
        {offersNightsOnly && (
          <ChoiceChip
            isSelected={isNightsOnly}
            icon="weather-night"
            label={t('staff.shifts.nightsOnly')}
            onPress={() => allowOnly(isNightsOnly ? listIds(shiftTypes) : nightIds)}
          />
        )}
      </ChoiceChipGroup>
      {shiftTypes.map(renderSkillHint)}
      {allowedIds.length === 0 && <ToneText tone="warning">{t('staff.shifts.none')}</ToneText>}
    </>
  );
}
