import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePublication } from '../../hooks/usePublications';
import { IconButton } from '../common';
import { ShareRosterSheet } from '../share/ShareRosterSheet';

/** A header action that appears once the publication has loaded. */
export function SharePublicationButton({ publicationId }) {
  const { t } = useTranslation();
  const { data: publication } = usePublication(publicationId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!publication) return null;

  return (
    <>
      <IconButton
        icon="share-variant"
        label={t('share.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ShareRosterSheet publication={publication} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
