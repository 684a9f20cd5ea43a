import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../common';
import { LowDemandNote } from './LowDemandNote';
import { PreviewChecks } from './PreviewChecks';

export function PreviewFooter({ preview, allowsSurplus, onShowDetails, onTryAnother, onKeep }) {
  const { t } = useTranslation();
  const addedCount = preview.assignments.length;

  return (
    <>
      {preview.gaps.length === 0 && !allowsSurplus && <LowDemandNote context={preview.context} />}
      <PreviewChecks preview={preview} onShowDetails={onShowDetails} />
      <ButtonRow>
        {addedCount > 0 && (
          <Button mode="outlined" onPress={onTryAnother}>
            {t('autoFill.tryAnother')}
          </Button>
        )}
        <Button requiresConnection disabled={addedCount === 0} onPress={onKeep}>
          {t('autoFill.keep', { count: addedCount })}
        </Button>
      </ButtonRow>
    </>
  );
}
