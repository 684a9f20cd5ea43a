import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { Sheet } from '../overlays/Sheet';

/** Holds an inline picker, which on iOS has no dialog of its own. */
export function PickerSheet({ title, onDismiss, children }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      // A drag on the content must turn the picker's wheel.
      draggableContent={false}
      onDismiss={onDismiss}
      footer={<Button onPress={onDismiss}>{t('common.done')}</Button>}
    >
      {children}
    </Sheet>
  );
}
