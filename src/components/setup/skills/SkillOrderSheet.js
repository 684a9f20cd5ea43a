import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUpdateSkillOrder } from '../../../hooks/setup/skills';
import { isEqual } from '../../../utils/recordChanges';
import { FormSheet } from '../../availability/FormSheet';
import { Button, IconButton, ListRow } from '../../common';

export function SkillOrderSheet({ skills, onDismiss }) {
  const { t } = useTranslation();
  const updateOrder = useUpdateSkillOrder();
  const [orderedSkills, setOrderedSkills] = useState(skills);

  function moveSkill(skill, index) {
    const otherSkills = orderedSkills.filter((other) => other !== skill);
    setOrderedSkills([...otherSkills.slice(0, index), skill, ...otherSkills.slice(index)]);
  }

  function handleSave() {
    const skillIds = orderedSkills.map(({ id }) => id);
    updateOrder.mutate(skillIds, { onSuccess: onDismiss });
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
      hasChanges={!isEqual(orderedSkills, skills)}
      onDismiss={onDismiss}
      footer={
        <Button requiresConnection loading={updateOrder.isPending} onPress={handleSave}>
          {t('common.save')}
        </Button>
      }
    >
      <View>{orderedSkills.map(renderSkill)}</View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: 0 },
});
