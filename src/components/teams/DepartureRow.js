import { useTranslation } from 'react-i18next';

import { formatList } from '../../utils/format/formatNames';
import { ConfirmRow, Note } from '../common';

function formatTeamNames(teams) {
  return formatList(teams.map(({ name }) => name));
}

/**
 * A `ConfirmRow` whose action ends the user's membership of `teams`. A team's only manager gets the
 * reason why they cannot in place of `dialog`, and a subscriber is warned that Pro renews.
 */
export function DepartureRow({ teams, dialog, ...rowProps }) {
  const { t } = useTranslation();
  const blockingTeams = teams.filter(({ onlyManager }) => onlyManager);
  const paidTeams = teams.filter(({ paysForPro }) => paysForPro);

  function buildDialog() {
    if (blockingTeams.length > 0) {
      return {
        title: t('team.onlyManagerTitle'),
        message: t('team.onlyManagerMessage', {
          count: blockingTeams.length,
          names: formatTeamNames(blockingTeams),
        }),
        cancelLabel: t('common.close'),
      };
    }
    const renewalNote = paidTeams.length > 0 && (
      <Note
        tone="warning"
        title={t('team.renewalTitle')}
        message={t('team.renewalMessage', { names: formatTeamNames(paidTeams) })}
      />
    );
    return { ...dialog, children: renewalNote };
  }

  return <ConfirmRow destructive requiresConnection dialog={buildDialog()} {...rowProps} />;
}
