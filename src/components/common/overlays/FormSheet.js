import { useState } from 'react';

import { hideToast } from '../../../services/toast';
import { Sheet } from './Sheet';
import { UnsavedChangesDialog } from './UnsavedChangesDialog';

/** A `Sheet` that asks before it is dismissed while it `hasChanges`. */
export function FormSheet({ hasChanges, onDismiss, ...sheetProps }) {
  const [isBlocking, setIsBlocking] = useState(false);

  function discardChanges() {
    // The Retry of a failed save would send the discarded values.
    hideToast();
    onDismiss();
  }

  const guard = { isBlocking, discardChanges, keepEditing: () => setIsBlocking(false) };

  return (
    <>
      <Sheet
        {...sheetProps}
        // A swipe has already closed the sheet, so "Keep editing" must open it again.
        visible={!isBlocking}
        onDismiss={hasChanges ? () => setIsBlocking(true) : onDismiss}
      />
      <UnsavedChangesDialog guard={guard} />
    </>
  );
}
