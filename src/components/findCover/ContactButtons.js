import { useTranslation } from 'react-i18next';

import { usePhoneActions } from '../../hooks/staff/usePhoneActions';
import { getFirstName } from '../../scheduling/shifts/labels';
import { Button, ButtonRow } from '../common';

/** Calls or texts the selected candidate. It is absent when no candidate has a phone number. */
export function ContactButtons({
  choice: { ranking, selectedMember, shortNames, shift, subtitle },
}) {
  const { t } = useTranslation();
  const { callPhone, messagePhone } = usePhoneActions();
  if (!ranking.candidates.some(({ member }) => member.phone)) return null;

  const { id, phone, displayName } = selectedMember;
  const name = shortNames.get(id);
  const text = t('findCover.contact.question', {
    name: getFirstName(displayName),
    shift: shift.shiftType.name,
    times: subtitle,
  });
  const buttonProps = { mode: 'contained-tonal', compact: true, disabled: !phone };
  return (
    <ButtonRow>
      <Button {...buttonProps} icon="phone" onPress={() => callPhone(phone)}>
        {phone ? t('findCover.contact.call', { name }) : t('findCover.contact.noNumber')}
      </Button>
      <Button
        {...buttonProps}
        icon="message-text"
        accessibilityLabel={t('findCover.sendMessage', { names: name })}
        onPress={() => messagePhone(phone, text)}
      >
        {t('findCover.contact.message')}
      </Button>
    </ButtonRow>
  );
}
