import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findRequiredSkillId } from '../../scheduling/roster/weekGrid';
import { Pill } from '../common';

/**
 * "Needs 1" for a gap, "2/2" when cover is met, and nothing when none is required. With
 * `skillsById`, a gap that only one skill can fill names it.
 */
export function CoverPill({ cover, skillsById }) {
  const { t } = useTranslation();
  const { assignedCount, requiredCount, gapCount } = cover;
  if (gapCount === 0) {
    return requiredCount > 0 && <Pill label={`${assignedCount}/${requiredCount}`} />;
  }
  const skillName = skillsById?.get(findRequiredSkillId(cover))?.name;
  const key = skillName ? 'rosterViews.cover.needsSkill' : 'rosterViews.cover.needs';
  return <Pill tone="error" label={t(key, { gapCount, skillName })} style={styles.pill} />;
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%' },
});
