import { useState } from 'react';

import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { ListRow } from '../layout/ListRow';

/** A `ListRow` whose action is confirmed first. `dialog` holds the props of its `ConfirmDialog`. */
export function ConfirmRow({ dialog, destructive, requiresConnection, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const sharedProps = { destructive, requiresConnection };
  return (
    <>
      <ListRow
        {...rowProps}
        {...sharedProps}
        showsChevron={false}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmDialog
        confirmLabel={rowProps.title}
        {...dialog}
        {...sharedProps}
        visible={isOpen}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
