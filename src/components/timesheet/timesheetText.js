import { t } from 'i18next';

import { formatList } from '../../utils/format/formatNames';

/** "No rate for Ben and Dev", or "No rate for 5 people" for more than `maximumNameCount`. */
export function describeMissingRates(members, maximumNameCount = 2) {
  return members.length > maximumNameCount
    ? t('team.pay.missingRateCount', { memberCount: members.length })
    : t('team.pay.missingRates', {
        names: formatList(members.map((member) => member.displayName)),
      });
}
