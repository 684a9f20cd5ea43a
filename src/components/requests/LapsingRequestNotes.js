import { useTranslation } from 'react-i18next';

import { useRequestText } from '../../hooks/requests/useRequestText';
import { formatDate } from '../../utils/format/formatDates';
import { CollapsibleList, Note } from '../common';

function LapsingRequestNote({ request }) {
  const { t } = useTranslation();
  const { describeTitle, describeLapse } = useRequestText(request.rosterId);
  return (
    <Note
      tone="warning"
      icon="swap-horizontal"
      title={t('requests.lapsing.title')}
      message={t('requests.lapsing.message', {
        request: describeTitle(request),
        shift: request.shift.name,
        date: formatDate(request.date),
        reason: describeLapse(request),
      })}
    />
  );
}

/** Warns of each of `requests`, which publishing the working copy would lapse. */
export function LapsingRequestNotes({ requests }) {
  return (
    <CollapsibleList
      items={requests}
      getKey={({ id }) => id}
      renderItem={(request) => <LapsingRequestNote request={request} />}
    />
  );
}
