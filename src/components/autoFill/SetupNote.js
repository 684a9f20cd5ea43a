import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { isAutoFillMember } from '../../scheduling/autoFill/profiles';
import { getWeeklyDemand, isDemandLow } from '../../scheduling/setup/requiredCounts';
import { listActiveShiftTypes } from '../../scheduling/shifts/shifts';
import { formatMinutesAsHours } from '../../utils/format/formatHours';
import { Button, Note } from '../common';

function LinkNote({ keyPrefix, values, tone, route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Note
      icon={null}
      tone={tone}
      message={t(`${keyPrefix}.message`, values)}
      action={
        <Button
          compact
          mode="text"
          accessibilityLabel={t(`${keyPrefix}.actionLabel`, values)}
          onPress={() => navigation.navigate(...route)}
        >
          {t(`${keyPrefix}.action`)}
        </Button>
      }
      style={styles.note}
    />
  );
}

/** Leads to what a ready-made set still lacks: members with a skill, or enough cover for the team. */
export function SetupNote({ preview: { context, gaps, unassignedSkills }, allowsSurplus }) {
  const [skill] = unassignedSkills;
  if (skill) {
    return (
      <LinkNote
        keyPrefix="autoFill.unassignedSkill"
        values={{ skill: skill.name }}
        tone="warning"
        route={['SkillEditor', { skillId: skill.id }]}
      />
    );
  }

  const demand = getWeeklyDemand(listActiveShiftTypes(context.shiftTypes));
  const members = context.members.filter(isAutoFillMember);
  if (gaps.length > 0 || allowsSurplus || !isDemandLow(demand, members)) return null;
  return (
    <LinkNote
      keyPrefix="autoFill.lowDemand"
      values={{ hours: formatMinutesAsHours(demand.minutes), count: members.length }}
      route={['CoverEditor']}
    />
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: SPACING.sm, paddingRight: SPACING.xs },
});
