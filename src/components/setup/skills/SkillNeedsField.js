import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { SIZES, SPACING } from '../../../constants/theme';
import { countSkillHolders } from '../../../scheduling/setup/skills';
import {
  Button,
  ChoiceChip,
  ChoiceChipGroup,
  FieldMessage,
  ListRow,
  Sheet,
  Stepper,
  ToneText,
} from '../../common';
import { formatSkillNeeds } from './formatSkills';

function MinimumRow({ skill, count, maximum, members, onCountChange }) {
  const { t } = useTranslation();
  const holderCount = countSkillHolders(members, skill.id);
  return (
    <ListRow
      title={skill.name}
      subtitle={t('skills.holders', { count: holderCount })}
      subtitleTone={count > holderCount ? 'warning' : 'muted'}
      style={styles.minimum}
      trailing={
        <Stepper label={skill.name} value={count} maximum={maximum} onValueChange={onCountChange} />
      }
    />
  );
}

/**
 * The row and sheet that set "Only" and "At least" of `shiftType`, which holds the form's values.
 * Under its id, the form has `requiredSkillId` and `minimumsBySkillId`.
 */
export function SkillNeedsField({ control, shiftType, skills, members }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const required = useController({ control, name: `${shiftType.id}.requiredSkillId` });
  const minimums = useController({ control, name: `${shiftType.id}.minimumsBySkillId` });
  const highestCount = Math.max(...shiftType.requiredCounts);
  const options = [{ id: null, name: t('skills.needs.anyone') }, ...skills];
  const formatOption = ({ id, name }) => (id ? t('skills.needs.only', { name }) : name);
  const handleDismiss = () => setIsOpen(false);

  function setMinimum(skillId, count) {
    const entries = Object.entries({ ...minimums.field.value, [skillId]: count });
    minimums.field.onChange(Object.fromEntries(entries.filter(([, minimum]) => minimum > 0)));
  }

  return (
    <>
      <Divider bold />
      <ListRow
        icon="account-star-outline"
        title={t('skills.title')}
        subtitle={formatSkillNeeds(shiftType, skills) || t('skills.needs.none')}
        style={styles.summary}
        onPress={() => setIsOpen(true)}
      />
      <FieldMessage
        isInset={false}
        error={required.fieldState.error}
        formatValue={(skillId) => options.find(({ id }) => id === skillId)?.name}
      />
      {skills.map(({ id, name }) => (
        <FieldMessage
          key={id}
          isInset={false}
          error={minimums.fieldState.error?.[id]}
          formatValue={(count) => count && t('skills.needs.minimum', { name, count })}
        />
      ))}
      <Sheet
        visible={isOpen}
        title={t('skills.needs.title', { name: shiftType.name })}
        onDismiss={handleDismiss}
        footer={<Button onPress={handleDismiss}>{t('common.done')}</Button>}
      >
        <ChoiceChipGroup role="radiogroup" label={t('skills.needs.onlyLabel')}>
          {options.map((option) => (
            <ChoiceChip
              key={option.id}
              role="radio"
              label={formatOption(option)}
              isSelected={option.id === required.field.value}
              onPress={() => required.field.onChange(option.id)}
            />
          ))}
        </ChoiceChipGroup>
        <View>
          <ToneText>{t('skills.needs.minimumLabel', { count: highestCount })}</ToneText>
          {skills.map((skill) => (
            <MinimumRow
              key={skill.id}
              skill={skill}
              count={minimums.field.value?.[skill.id] ?? 0}
              maximum={highestCount}
              members={members}
              onCountChange={(count) => setMinimum(skill.id, count)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: SIZES.touchTarget, paddingHorizontal: 0, paddingVertical: 0 },
  minimum: { paddingHorizontal: 0, paddingVertical: SPACING.xs },
});
