import { t } from 'i18next';

import { formatHours } from '../../../utils/format/formatHours';

const defineHours = (fields) => ({ isHours: true, minimum: 1, step: 1, ...fields });
const defineCount = (fields) => ({ isHours: false, minimum: 1, step: 1, ...fields });

/** How each working rule is edited. The bounds are the server's, and `presets` take one tap. */
export const RULE_SETTINGS = {
  minRestHours: defineHours({ group: 'rest', maximum: 48, presets: [8, 11, 12] }),
  minRestHoursAfterNights: defineHours({ group: 'rest', maximum: 168, presets: [24, 46, 72] }),
  maxConsecutiveDays: defineCount({ group: 'atMost', maximum: 28, presets: [4, 5, 6] }),
  maxConsecutiveNights: defineCount({ group: 'atMost', maximum: 28, presets: [3, 4, 7] }),
  maxHoursInSevenDays: defineHours({ group: 'atMost', maximum: 168, presets: [20, 40, 48, 60] }),
  maxShiftHours: defineHours({ group: 'atMost', maximum: 24, step: 0.5, presets: [8, 10, 12] }),
  maxWeekendsInFour: defineCount({ group: 'atMost', minimum: 0, maximum: 4, presets: [1, 2, 3] }),
  minConsecutiveDays: defineCount({ group: 'atLeast', maximum: 7, presets: [2, 3] }),
  minConsecutiveDaysOff: defineCount({ group: 'atLeast', maximum: 7, presets: [2, 3] }),
};

/** "11 h", "6", or "Off" for null. */
export function formatRuleValue(setting, value) {
  if (value === null) return t('common.off');
  return RULE_SETTINGS[setting].isHours ? formatHours(value) : String(value);
}

/** "At most 3 weekends in 4", or "No limit on weekends" for null. */
export function describeRule(setting, value) {
  return value === null
    ? t(`workingRules.settings.${setting}.off`)
    : t(`workingRules.settings.${setting}.summary`, { count: value });
}
