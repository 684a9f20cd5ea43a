import { t } from 'i18next';

/** "Only Kitchen · At least 1 Keyholder", in the order of `skills`. Empty if neither applies. */
export function formatSkillNeeds({ requiredSkillId, skillMinimums }, skills) {
  const requiredSkill = skills.find(({ id }) => id === requiredSkillId);
  const minimumTexts = skills.flatMap(({ id, name }) =>
    skillMinimums
      .filter(({ skillId }) => skillId === id)
      .map(({ count }) => t('skills.needs.minimum', { name, count })),
  );
  const onlyTexts = requiredSkill ? [t('skills.needs.only', { name: requiredSkill.name })] : [];
  return [...onlyTexts, ...minimumTexts].join(' · ');
}

/** "Nurse, Carer" */
export function formatSkillNames(skills) {
  return skills.map(({ name }) => name).join(', ');
}
