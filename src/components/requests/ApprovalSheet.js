import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRequestText } from '../../hooks/requests/useRequestText';
import { formatDate } from '../../utils/format/formatDates';
import { ListRow, Sheet } from '../common';
import { ApprovalNotes } from './ApprovalNotes';
import { ApproveButton } from './ApproveButton';
import { OutcomeArea } from './RequestOutcome';

/** Returns the ids of the requests that can be approved together, earliest first. */
function selectCompatibleIds(requests, previewApproval) {
  const selectedRequests = [];
  for (const request of requests) {
    const preview = previewApproval([...selectedRequests, request]);
    if (preview && !preview.isBlocked) selectedRequests.push(request);
  }
  return selectedRequests.map(({ id }) => id);
}

/** Chooses several of a roster's `entries`, and publishes them as one version. */
export function ApprovalSheet({ entries, previewer, onDismiss }) {
  const { t } = useTranslation();
  const { context, quota, previewApproval } = previewer;
  const { describeTitle } = useRequestText(context.roster.id);
  // A refetch while the sheet is open must not change what is approved.
  const [requests] = useState(() =>
    entries.filter(({ outcome }) => !outcome).map(({ request }) => request),
  );
  const [selectedIds, setSelectedIds] = useState(() =>
    selectCompatibleIds(requests, previewApproval),
  );
  const isSelected = ({ id }) => selectedIds.includes(id);
  const selectedRequests = requests.filter(isSelected);
  const outcomes = entries.filter(isSelected).map(({ outcome }) => outcome);
  const outcome = outcomes.every((item) => item?.status === 'completed') ? outcomes[0] : undefined;
  const preview = selectedRequests.length > 0 ? previewApproval(selectedRequests) : null;

  function handleToggle(request) {
    const otherIds = selectedIds.filter((id) => id !== request.id);
    setSelectedIds(isSelected(request) ? otherIds : [...otherIds, request.id]);
  }

  // The sheet stays open after the approval, so that a second tap cannot reach a card behind it.
  const footer = (
    <OutcomeArea request={requests[0]} outcome={outcome}>
      <ApproveButton
        requests={selectedRequests}
        quota={quota}
        disabled={!preview || preview.isBlocked}
      />
    </OutcomeArea>
  );

  return (
    <Sheet
      title={t('requests.batch.title')}
      subtitle={t('requests.batch.subtitle')}
      footer={footer}
      onDismiss={onDismiss}
    >
      {preview && !outcome && <ApprovalNotes context={context} preview={preview} />}
      <View>
        {requests.map((request) => (
          <ListRow
            key={request.id}
            title={describeTitle(request)}
            subtitle={t('requests.transfer.shift', {
              date: formatDate(request.date),
              name: request.shift.name,
            })}
            role="checkbox"
            aria-checked={isSelected(request)}
            icon={isSelected(request) ? 'checkbox-marked' : 'checkbox-blank-outline'}
            iconTone={isSelected(request) ? 'primary' : 'muted'}
            showsChevron={false}
            disabled={Boolean(outcome)}
            onPress={() => handleToggle(request)}
            style={styles.row}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
});
