import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../common';
import { AddSectionHeader } from './AddSectionHeader';
import { ShiftTypeRow } from './ShiftTypeRow';

export function ShiftTypeSection({ shiftTypes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <AddSectionHeader
        title={t('setup.shiftTypes.title')}
        addLabel={t('setup.shiftTypes.add')}
        onAdd={() => navigation.navigate('ShiftTypeEditor')}
      />
      <ListCard>
        {shiftTypes.map((shiftType) => (
          <ShiftTypeRow
            key={shiftType.id}
            shiftType={shiftType}
            onPress={() => navigation.navigate('ShiftTypeEditor', { shiftTypeId: shiftType.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
