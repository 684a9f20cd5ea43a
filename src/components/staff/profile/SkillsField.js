import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../../constants/limits';
import { useCreateSkills } from '../../../hooks/setup/skills';
import { useStableCallback } from '../../../hooks/ui/useStableCallback';
import { getNameRules } from '../../../utils/formRules';
import {
  Button,
  ButtonRow,
  ChoiceChip,
  ChoiceChipGroup,
  FieldMessage,
  TextField,
} from '../../common';

/**
 * Creates a skill for the team, or finds the one that has the typed name. The name is the member
 * form's `newSkillName`, so that neither Save nor Back drops it unasked.
 */
function NewSkillField({ form, onCreated, onCancel }) {
  const { t } = useTranslation();
  const createSkills = useCreateSkills();

  function handleAdd() {
    const name = form.getValues('newSkillName');
    const result = getNameRules().validate(name);
    if (result !== true) return form.setError('newSkillName', { message: result });
    const options = { form, errorField: 'newSkillName', onSuccess: ([skill]) => onCreated(skill) };
    return createSkills.mutate([name.trim()], options);
  }

  return (
    <>
      <TextField
        autoFocus
        control={form.control}
        name="newSkillName"
        label={t('staff.skills.name')}
        placeholder={t('staff.skills.example')}
        rules={{ validate: (name) => name.trim() === '' || t('staff.skills.notAdded') }}
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={handleAdd}
      />
      <ButtonRow>
        <Button mode="outlined" onPress={onCancel}>
          {t('common.cancel')}
        </Button>
        <Button
          requiresConnection
          mode="contained-tonal"
          loading={createSkills.isPending}
          onPress={handleAdd}
        >
          {t('common.add')}
        </Button>
      </ButtonRow>
    </>
  );
}

/** Sets a member form's `skillIds`, an object with a true value for each skill. */
export function SkillsField({ form, skills }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'skillIds' });
  const [isAdding, setIsAdding] = useState(false);

  function toggleSkill(id) {
    const { [id]: hasSkill, ...otherSkills } = field.value;
    field.onChange(hasSkill ? otherSkills : { ...otherSkills, [id]: true });
  }

  function closeNewSkillField() {
    form.resetField('newSkillName');
    setIsAdding(false);
  }

  const handleCreated = useStableCallback(({ id }) => {
    field.onChange({ ...field.value, [id]: true });
    closeNewSkillField();
  });

  return (
    <>
      <ChoiceChipGroup label={t('staff.skills.label')}>
        {skills.map(({ id, name }) => (
          <ChoiceChip
            key={id}
            label={name}
            isSelected={id in field.value}
            onPress={() => toggleSkill(id)}
          />
        ))}
        {skills.length < LIMITS.skills && (
          <ChoiceChip
            role="button"
            icon="plus"
            label={skills.length === 0 && t('staff.skills.add')}
            aria-label={t('staff.skills.add')}
            disabled={isAdding}
            onPress={() => setIsAdding(true)}
          />
        )}
      </ChoiceChipGroup>
      <FieldMessage isInset={false} error={fieldState.error} />
      {isAdding && (
        <NewSkillField form={form} onCreated={handleCreated} onCancel={closeNewSkillField} />
      )}
    </>
  );
}
