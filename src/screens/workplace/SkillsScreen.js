import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListCard, ListRow, Screen } from '../../components/common';
import { ScreenHint } from '../../components/setup/ScreenHint';
import { SkillOrderSheet } from '../../components/setup/skills/SkillOrderSheet';
import { useShiftTypes } from '../../hooks/setup/shiftTypes';
import { useSkills } from '../../hooks/setup/skills';
import { useMembers } from '../../hooks/staff/members';
import { countSkillHolders, listShiftTypesUsingSkill } from '../../scheduling/setup/skills';
import { listActiveShiftTypes } from '../../scheduling/shifts/shifts';
import { formatList } from '../../utils/format/formatNames';

function SkillRow({ skill, members, shiftTypes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = countSkillHolders(members, skill.id);
  const shiftNames = listShiftTypesUsingSkill(shiftTypes, skill.id).map(({ name }) => name);
  const holders = t('skills.holders', { count });
  const isNeeded = shiftNames.length > 0;

  return (
    <ListRow
      title={skill.name}
      subtitle={
        isNeeded ? t('skills.neededOn', { holders, shifts: formatList(shiftNames) }) : holders
      }
      subtitleTone={isNeeded && count === 0 ? 'warning' : 'muted'}
      onPress={() => navigation.navigate('SkillEditor', { skillId: skill.id })}
    />
  );
}

function SkillList({ skills, members, shiftTypes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isReordering, setIsReordering] = useState(false);

  return (
    <>
      <ScreenHint>{t('skills.intro')}</ScreenHint>
      <ListCard>
        {skills.map((skill) => (
          <SkillRow key={skill.id} skill={skill} members={members} shiftTypes={shiftTypes} />
        ))}
      </ListCard>
      <ListCard>
        <ListRow
          icon="account-group-outline"
          title={t('setup.cover.title')}
          subtitle={t('skills.coverHint')}
          onPress={() => navigation.navigate('CoverEditor')}
        />
        {skills.length > 1 && (
          <ListRow
            icon="swap-vertical"
            title={t('skills.order.title')}
            subtitle={t('skills.order.hint')}
            onPress={() => setIsReordering(true)}
          />
        )}
      </ListCard>
      {isReordering && <SkillOrderSheet skills={skills} onDismiss={() => setIsReordering(false)} />}
    </>
  );
}

export function SkillsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queries = [useSkills(), useMembers(), useShiftTypes()];
  const [skills = [], members = [], shiftTypes = []] = queries.map((query) => query.data);
  const addButton = (
    <Button requiresConnection icon="plus" onPress={() => navigation.navigate('SkillEditor')}>
      {t('skills.add')}
    </Button>
  );

  return (
    <Screen title={t('skills.title')} queries={queries} footer={skills.length > 0 && addButton}>
      {skills.length > 0 ? (
        <SkillList
          skills={skills}
          members={members}
          shiftTypes={listActiveShiftTypes(shiftTypes)}
        />
      ) : (
        <EmptyState
          icon="account-star-outline"
          title={t('skills.emptyTitle')}
          message={t('skills.emptyMessage')}
        >
          {addButton}
        </EmptyState>
      )}
    </Screen>
  );
}
