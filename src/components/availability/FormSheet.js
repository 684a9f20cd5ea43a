import { useState } from 'react';

import { Sheet, UnsavedChangesDialog } from '../common';

/** A `Sheet` that asks before it is dismissed while it `hasChanges`. */
export function FormSheet({ hasChanges, onDismiss, ...sheetProps }) {
  const [isBlocking, setIsBlocking] = useState(false);
  const guard = { isBlocking, discardChanges: onDismiss, keepEditing: () => setIsBlocking(false) };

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
