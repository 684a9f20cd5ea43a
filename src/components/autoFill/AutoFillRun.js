import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAutoFill } from '../../hooks/rosterEditor/useAutoFill';
import { IconButton } from '../common';
import { AutoFillFrame } from './AutoFillFrame';
import { DetailsSheet } from './DetailsSheet';
import { OptionsSheet } from './OptionsSheet';
import { PreviewFooter } from './PreviewFooter';
import { PreviewGrid } from './PreviewGrid';
import { ProgressFooter } from './ProgressFooter';
import { UnmetPrecondition } from './UnmetPrecondition';

const DEFAULT_OPTIONS = { weekIndex: null, allowsSurplus: false };

// No option can meet these.
const TEAM_PRECONDITIONS = ['noShiftTypes', 'noStaff'];

/** Runs Auto-fill on a loaded roster and previews the result. `onKeep` gets its assignments. */
export function AutoFillRun({ context, history, onKeep }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [isOptionsOpen, setIsOptionsOpen] = useState(false);
  const [detailsTopic, setDetailsTopic] = useState(null);
  const { unmetPrecondition, progress, preview, tryAnother } = useAutoFill({
    context,
    history,
    ...options,
    isEnabled: isFocused,
  });

  function handleNavigate(routeName, params) {
    setDetailsTopic(null);
    navigation.navigate(routeName, params);
  }

  const optionsButton = !TEAM_PRECONDITIONS.includes(unmetPrecondition) && (
    <IconButton
      icon="tune-variant"
      label={t('autoFill.options.title')}
      tonal={options.weekIndex !== null || options.allowsSurplus}
      onPress={() => setIsOptionsOpen(true)}
    />
  );
  const footer = preview ? (
    <PreviewFooter
      preview={preview}
      allowsSurplus={options.allowsSurplus}
      onShowDetails={setDetailsTopic}
      onTryAnother={tryAnother}
      onKeep={() => onKeep(preview.assignments)}
    />
  ) : (
    <ProgressFooter progress={progress} onCancel={() => navigation.goBack()} />
  );

  return (
    <>
      {unmetPrecondition ? (
        <AutoFillFrame surface={false} actions={optionsButton}>
          <UnmetPrecondition precondition={unmetPrecondition} roster={context.roster} />
        </AutoFillFrame>
      ) : (
        <AutoFillFrame scrollable={false} actions={optionsButton} footer={footer}>
          <PreviewGrid
            context={preview?.context ?? context}
            proposedAssignments={preview?.assignments}
          />
        </AutoFillFrame>
      )}
      {isOptionsOpen && (
        <OptionsSheet
          dates={context.dates}
          options={options}
          onChange={setOptions}
          onDismiss={() => setIsOptionsOpen(false)}
        />
      )}
      {preview && detailsTopic && (
        <DetailsSheet
          topic={detailsTopic}
          preview={preview}
          onNavigate={handleNavigate}
          onDismiss={() => setDetailsTopic(null)}
        />
      )}
    </>
  );
}
