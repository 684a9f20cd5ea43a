import { useTranslation } from 'react-i18next';

import { Button, SectionHeader } from '../common';

/** A heading with an Add button, which screen readers announce as `addLabel`. */
export function AddSectionHeader({ title, addLabel, onAdd }) {
  const { t } = useTranslation();
  return (
    <SectionHeader
      title={title}
      action={
        <Button
          compact
          requiresConnection
          mode="text"
          icon="plus"
          accessibilityLabel={addLabel}
          onPress={onAdd}
        >
          {t('common.add')}
        </Button>
      }
    />
  );
}
