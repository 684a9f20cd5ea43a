import { useTranslation } from 'react-i18next';

import { formatMinutesAsHours } from '../../utils/format/formatHours';
import { formatList } from '../../utils/format/formatNames';
import { useConflictText } from '../review/useConflictText';

/** Words the results of scheduling/autoFill/explanations.js line by line: the reasons, then the fix. */
export function useAutoFillText() {
  const { t } = useTranslation();
  const { describeConflict } = useConflictText();

  function describeObstacle({ reason, conflict, maxMinutes }) {
    if (reason === 'hoursLimit') {
      return t('autoFill.obstacles.hoursLimit', { hours: formatMinutesAsHours(maxMinutes) });
    }
    return reason === 'otherShift'
      ? t('autoFill.obstacles.otherShift', { shift: conflict.existingShift.shiftType.name })
      : t('autoFill.obstacles.conflict', describeConflict(conflict));
  }

  function describeReasons({ reasons, candidates }) {
    if (reasons.length === 0) return t('autoFill.gaps.nobodyElse');
    if (candidates.length === 1) {
      const [obstacle] = candidates;
      const name = obstacle.member.displayName;
      return t('autoFill.gaps.onlyCandidate', { name, obstacle: describeObstacle(obstacle) });
    }
    const texts = reasons.map(({ reason, count }) =>
      t(`autoFill.gaps.reasons.${reason}`, { count }),
    );
    return `${texts.join(', ')}.`;
  }

  function appendFix(sentences, { kind, member, conflict, skill }) {
    const fixText = t(`autoFill.fixes.${kind}`, {
      name: member?.displayName,
      title: conflict && describeConflict(conflict).title,
      skill: skill?.name,
    });
    return [...sentences, fixText].filter(Boolean).join('\n');
  }

  function describeGap(explanation) {
    const skillNames = explanation.skills.map(({ name }) => name);
    const skillsText =
      skillNames.length > 0 && t('autoFill.gaps.skills', { skills: formatList(skillNames) });
    return appendFix([skillsText, describeReasons(explanation)], explanation.fix);
  }

  function describeUnmetPreference(explanation) {
    const { cause, obstacle, fix } = explanation;
    if (obstacle) return appendFix([describeObstacle(obstacle)], fix);
    const causeText = t(`autoFill.unmetPreferences.causes.${cause}`);
    return appendFix([causeText, cause === 'neededForCover' && describeReasons(explanation)], fix);
  }

  return { describeGap, describeUnmetPreference };
}
