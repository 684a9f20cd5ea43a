import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { useUpdateMember } from '../../../hooks/staff/members';
import { useTermsText } from '../../../hooks/staff/useTermsText';
import { useTeamToday } from '../../../hooks/time/useTeamToday';
import { formatDateWithYear } from '../../../utils/format/formatDates';
import { CollapsibleList, ConfirmDialog, IconButton, ListCard, ListRow } from '../../common';

/** `changes` come from `listTermsChanges`. Each can be removed. */
export function TermsChangeList({ member, changes }) {
  const { t } = useTranslation();
  const today = useTeamToday();
  const { describeTermsChange } = useTermsText();
  const updateMember = useUpdateMember();
  const [removal, setRemoval] = useState(null);
  const handleDismiss = () => setRemoval(null);
  if (changes.length === 0) return null;

  function handleRemove() {
    const { before, effectiveDate, terms } = removal;
    const update = { id: member.id, ...before, effectiveDate, expected: { terms } };
    updateMember.mutate(update).then(handleDismiss);
  }

  function renderChange(change) {
    const date = formatDateWithYear(change.effectiveDate);
    const isUpcoming = change.effectiveDate > today;
    return (
      <ListRow
        icon={isUpcoming ? 'calendar-arrow-right' : 'history'}
        iconTone={isUpcoming ? 'primary' : 'muted'}
        title={t('staff.terms.from', { date })}
        subtitle={describeTermsChange(change)}
        trailing={
          <IconButton
            requiresConnection
            icon="close"
            label={t('staff.terms.removeLabel', { date })}
            onPress={() => setRemoval({ ...change, terms: member.terms })}
          />
        }
      />
    );
  }

  return (
    <>
      <ListCard>
        <CollapsibleList
          items={changes}
          getKey={({ effectiveDate }) => effectiveDate}
          renderItem={renderChange}
          separator={<Divider bold horizontalInset />}
        />
      </ListCard>
      {removal && (
        <ConfirmDialog
          destructive
          requiresConnection
          title={t('staff.terms.removeTitle')}
          message={t('staff.terms.removeMessage', {
            date: formatDateWithYear(removal.effectiveDate),
          })}
          confirmLabel={t('staff.terms.remove')}
          loading={updateMember.isPending}
          onConfirm={handleRemove}
          onDismiss={handleDismiss}
        />
      )}
    </>
  );
}
