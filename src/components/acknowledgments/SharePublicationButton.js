import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePublication } from '../../hooks/review/publications';
import { Button, IconButton } from '../common';
import { ShareRosterSheet } from '../share/ShareRosterSheet';

/** Appears once the publication has loaded. It is an icon unless it `hasLabel`. */
export function SharePublicationButton({ publicationId, hasLabel }) {
  const { t } = useTranslation();
  const { data: publication } = usePublication(publicationId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!publication) return null;

  const buttonProps = { icon: 'share-variant', onPress: () => setIsSheetOpen(true) };
  return (
    <>
      {hasLabel ? (
        <Button {...buttonProps}>{t('acknowledgments.share')}</Button>
      ) : (
        <IconButton {...buttonProps} label={t('share.title')} />
      )}
      {isSheetOpen && (
        <ShareRosterSheet publication={publication} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
