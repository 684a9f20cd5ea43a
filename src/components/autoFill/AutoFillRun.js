import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAutoFill } from '../../hooks/rosterEditor/useAutoFill';
import { AutoFillFrame } from './AutoFillFrame';
import { DetailsSheet } from './DetailsSheet';
import { PreviewFooter } from './PreviewFooter';
import { PreviewGrid } from './PreviewGrid';
import { ProgressFooter } from './ProgressFooter';
import { UnmetPrecondition } from './UnmetPrecondition';

/** Runs Auto-fill on a loaded roster and previews the result. `onKeep` gets its assignments. */
export function AutoFillRun({ context, history, onKeep }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { unmetPrecondition, progress, preview, tryAnother } = useAutoFill({
    context,
    history,
    isEnabled: isFocused,
  });
  const [detailsTopic, setDetailsTopic] = useState(null);

  function handleOpenMember(membershipId) {
    setDetailsTopic(null);
    navigation.navigate('StaffDetail', { membershipId });
  }

  if (unmetPrecondition) {
    return (
      <AutoFillFrame surface={false}>
        <UnmetPrecondition precondition={unmetPrecondition} roster={context.roster} />
      </AutoFillFrame>
    );
  }

  const footer = preview ? (
    <PreviewFooter
      preview={preview}
      onShowDetails={setDetailsTopic}
      onTryAnother={tryAnother}
      onKeep={() => onKeep(preview.assignments)}
    />
  ) : (
    <ProgressFooter progress={progress} onCancel={() => navigation.goBack()} />
  );

  return (
    <AutoFillFrame scrollable={false} footer={footer}>
      <PreviewGrid
        context={preview?.context ?? context}
        proposedAssignments={preview?.assignments}
      />
      {preview && detailsTopic && (
        <DetailsSheet
          topic={detailsTopic}
          preview={preview}
          onOpenMember={handleOpenMember}
          onDismiss={() => setDetailsTopic(null)}
        />
      )}
    </AutoFillFrame>
  );
}
