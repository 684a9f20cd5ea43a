import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { usePhoneActions } from '../../hooks/staff/usePhoneActions';
import { getFirstName } from '../../scheduling/shifts/labels';
import { Button } from '../common';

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
  const buttonProps = {
    mode: 'contained-tonal',
    compact: true,
    disabled: !phone,
    style: styles.button,
  };
  return (
    <View style={styles.row}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  // A long name is truncated: a second row in this footer would hide the candidates.
  row: { flexDirection: 'row', gap: SPACING.md },
  button: { flex: 1 },
});
