import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AutoFillFrame } from '../../components/autoFill/AutoFillFrame';
import { AutoFillRun } from '../../components/autoFill/AutoFillRun';
import { RosterSkeleton } from '../../components/roster/RosterSkeleton';
import { useRosterContext } from '../../hooks/roster/useRosterContext';
import { useRosterEditor } from '../../hooks/rosterEditor/useRosterEditor';
import { useRosterHistory } from '../../hooks/roster/rosters';
import { createChange } from '../../scheduling/edits/assignmentChanges';
import { listTargetGaps } from '../../scheduling/edits/targetGaps';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../services/toast';

export function AutoFillScreen({ navigation, route }) {
  const { rosterId } = route.params;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { context, queries } = useRosterContext(rosterId);
  const historyQuery = useRosterHistory(rosterId);
  const { submitEdit } = useRosterEditor(rosterId);
  // Keep changes the roster at once. The preview stays as it was while the screen closes.
  const [contextBeforeKeep, setContextBeforeKeep] = useState(null);

  function handleKeep(assignments) {
    if (contextBeforeKeep) return;
    setContextBeforeKeep(context);
    const changes = assignments.map((assignment) => createChange(null, assignment));
    submitEdit(changes, { targetGaps: listTargetGaps(context, changes) });
    haptics.playSuccess();
    showToast({ type: 'success', message: t('autoFill.kept', { count: assignments.length }) });
    navigation.goBack();
  }

  if (!context || !historyQuery.data) {
    return <AutoFillFrame queries={[...queries, historyQuery]} skeleton={<RosterSkeleton />} />;
  }

  return (
    <AutoFillRun
      context={contextBeforeKeep ?? context}
      history={historyQuery.data}
      onKeep={handleKeep}
    />
  );
}
