import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useUpdateSkillOrder } from '../../../hooks/setup/skills';
import { buildUpdate, isEqual } from '../../../utils/recordChanges';
import { Button, FieldMessage, FormSheet, IconButton, ListRow } from '../../common';
import { formatSkillNames } from './formatSkills';

const toOrder = (skills) => ({ skillIds: skills.map(({ id }) => id) });

export function SkillOrderSheet({ skills, onDismiss }) {
  const { t } = useTranslation();
  const updateOrder = useUpdateSkillOrder();
  // Until the user moves a skill, the sheet follows another manager's change.
  const [reordering, setReordering] = useState(null);
  const { orderedSkills = skills, baseSkills = skills } = reordering ?? {};
  const hasChanges = !isEqual(orderedSkills, skills);
  const isStale = hasChanges && !isEqual(baseSkills, skills);

  function moveSkill(skill, index) {
    const otherSkills = orderedSkills.filter((other) => other !== skill);
    setReordering({
      baseSkills,
      orderedSkills: [...otherSkills.slice(0, index), skill, ...otherSkills.slice(index)],
    });
  }

  function handleSave() {
    const update = buildUpdate(toOrder(skills), toOrder(orderedSkills));
    if (update) updateOrder.mutate(update, { onSuccess: onDismiss });
    else onDismiss();
  }

  const renderSkill = (skill, index) => (
    <ListRow
      key={skill.id}
      title={skill.name}
      style={styles.row}
      trailing={
        <>
          <IconButton
            tonal
            icon="arrow-up"
            label={t('skills.order.moveUp', { name: skill.name })}
            disabled={index === 0}
            onPress={() => moveSkill(skill, index - 1)}
          />
          <IconButton
            tonal
            icon="arrow-down"
            label={t('skills.order.moveDown', { name: skill.name })}
            disabled={index === orderedSkills.length - 1}
            onPress={() => moveSkill(skill, index + 1)}
          />
        </>
      }
    />
  );

  return (
    <FormSheet
      title={t('skills.order.title')}
      subtitle={t('skills.order.hint')}
      hasChanges={hasChanges}
      onDismiss={onDismiss}
      footer={
        <Button requiresConnection loading={updateOrder.isPending} onPress={handleSave}>
          {t('common.save')}
        </Button>
      }
    >
      <View>{orderedSkills.map(renderSkill)}</View>
      <FieldMessage
        isInset={false}
        error={isStale && { type: 'stale', remoteValue: skills }}
        formatValue={formatSkillNames}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: SPACING.sm },
});
