import { useTranslation } from 'react-i18next';

import { formatWeekday } from '../../utils/format/formatDates';
import { getWeekday } from '../../utils/time/dates';

/** "Nurse" reads "nurse" within a sentence, and "RN" stays as it is. */
function toSentenceCase(name) {
  return /^\p{Lu}\p{Ll}\P{Lu}*$/u.test(name) ? name.toLowerCase() : name;
}

/** Words the `SkillCover` of a skill that a shift is short of. */
export function useSkillGapText() {
  const { t } = useTranslation();

  /** "no nurse" or "only 1 of 2 with the nurse skill" */
  function describeSkillGap({ skillsById }, { skillId, assignedCount, requiredCount }) {
    const skill = toSentenceCase(
      skillsById.get(skillId)?.name ?? t('review.skillGap.unknownSkill'),
    );
    return t(assignedCount === 0 ? 'review.skillGap.none' : 'review.skillGap.tooFew', {
      skill,
      assignedCount,
      requiredCount,
    });
  }

  /** "No nurse on Thursday’s Day" */
  function describeShiftSkillGap(context, { date, shiftTypeId, ...skillGap }) {
    const text = t('review.skillGap.onShift', {
      shortage: describeSkillGap(context, skillGap),
      weekday: formatWeekday(getWeekday(date)),
      shift: context.shiftTypesById.get(shiftTypeId).name,
    });
    return text[0].toUpperCase() + text.slice(1);
  }

  return { describeSkillGap, describeShiftSkillGap };
}
