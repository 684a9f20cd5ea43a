import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { useRosterContext } from '../../../hooks/roster/useRosterContext';
import { useRosterEditor } from '../../../hooks/rosterEditor/useRosterEditor';
import { countEditChanges, planRemainingEdits } from '../../../scheduling/edits/rosterEdits';
import { deleteEditRecord } from '../../../services/rosterEdits/editRecords';
import { showToast } from '../../../services/toast';
import { sumBy } from '../../../utils/collections';
import { formatDateRange } from '../../../utils/format/formatDates';
import { Button, ButtonRow, CollapsibleList, Sheet, Skeleton } from '../../common';
import { FailedEditSummary, findTypedNote } from './FailedEditSummary';
import { useSelectedTeamOrNull } from '../../../hooks/teams/selectedTeam';

function FailedEditsActions({ context, records, onDone }) {
  const { t } = useTranslation();
  const { submitEdit } = useRosterEditor(records[0].rosterId);
  // A typed note stays in the list until it is saved from its form or dismissed.
  const applicableRecords = records.filter(({ edit }) => !findTypedNote(edit));
  const failedEdits = applicableRecords.map(({ edit }) => edit);
  const remainingEdits = context ? planRemainingEdits(context, failedEdits) : [];
  const count = sumBy(remainingEdits, countEditChanges);
  const isWhole = count === sumBy(failedEdits, countEditChanges);

  function handleDismissAll() {
    onDone();
    records.forEach(deleteEditRecord);
  }

  function handleApply() {
    onDone();
    remainingEdits.forEach(({ changes, ...fields }) => submitEdit(changes, fields));
    applicableRecords.forEach(deleteEditRecord);
    showToast({ type: 'success', message: t('roster.unsaved.applied', { count }) });
  }

  return (
    <ButtonRow>
      <Button mode="outlined" onPress={handleDismissAll}>
        {t('roster.unsaved.dismiss')}
      </Button>
      {count > 0 && (
        <Button requiresConnection onPress={handleApply}>
          {isWhole ? t('roster.unsaved.applyAll') : t('roster.unsaved.applyRest', { count })}
        </Button>
      )}
    </ButtonRow>
  );
}

function RecordListSheet({ context = null, isLoading, title, records, onDismiss }) {
  const navigation = useNavigation();
  const [{ rosterId }] = records;

  function handleEditNote(record) {
    onDismiss();
    const { date } = findTypedNote(record.edit);
    navigation.navigate('DayNote', { rosterId, date, failedEditId: record.id });
  }

  return (
    <Sheet
      title={title}
      subtitle={context && formatDateRange(context.roster.startDate, context.roster.endDate)}
      footer={
        !isLoading && <FailedEditsActions context={context} records={records} onDone={onDismiss} />
      }
      onDismiss={onDismiss}
    >
      {isLoading ? (
        <Skeleton rowCount={2} />
      ) : (
        <CollapsibleList
          items={records}
          getKey={({ id }) => id}
          separator={<Divider bold />}
          renderItem={(record) => (
            <FailedEditSummary
              context={context}
              record={record}
              onEditNote={() => handleEditNote(record)}
            />
          )}
        />
      )}
    </Sheet>
  );
}

function ManagedRosterSheet(props) {
  const { context, queries } = useRosterContext(props.records[0].rosterId);
  const isLoading = !context && !queries.some((query) => query.isError);
  return <RecordListSheet {...props} context={context} isLoading={isLoading} />;
}

/** Lists the refused edits of one roster. It may have been deleted, or the user may no longer manage it. */
export function FailedEditsSheet(props) {
  const team = useSelectedTeamOrNull();
  const isManaged = team?.id === props.records[0].teamId && team.role === 'manager';
  return isManaged ? <ManagedRosterSheet {...props} /> : <RecordListSheet {...props} />;
}
