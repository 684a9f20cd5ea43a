import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../common';
import { PreviewChecks } from './PreviewChecks';
import { SetupNote } from './SetupNote';

export function PreviewFooter({ preview, allowsSurplus, onShowDetails, onTryAnother, onKeep }) {
  const { t } = useTranslation();
  const addedCount = preview.assignments.length;

  return (
    <>
      <SetupNote preview={preview} allowsSurplus={allowsSurplus} />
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
