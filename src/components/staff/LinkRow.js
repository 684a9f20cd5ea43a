import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../common';
import { LinkSheet } from './LinkSheet';

/** Links the name-only `member` to the account of one of `members`. */
export function LinkRow({ member, members }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        requiresConnection
        icon="link-variant"
        title={t('staff.link.toAccount.title')}
        subtitle={t('staff.noAccount')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LinkSheet member={member} members={members} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
