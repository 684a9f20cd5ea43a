import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getWeeklyDemand } from '../../scheduling/setup/requiredCounts';
import { formatMinutesAsHours } from '../../utils/format/formatHours';
import { ListCard, ListRow, ShiftIcon } from '../common';
import { AddSectionHeader } from './AddSectionHeader';
import { ShiftTypeRow } from './ShiftTypeRow';

export function ShiftTypeSection({ shiftTypes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shiftCount, minutes } = getWeeklyDemand(shiftTypes);
  const demandText = [
    t('setup.cover.weeklyShifts', { count: shiftCount }),
    formatMinutesAsHours(minutes),
  ].join(' · ');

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
      <ListCard>
        <ListRow
          leading={<ShiftIcon icon="account-group-outline" />}
          title={t('setup.cover.title')}
          subtitle={shiftCount > 0 ? demandText : t('setup.cover.notSet')}
          onPress={() => navigation.navigate('CoverEditor')}
        />
      </ListCard>
    </>
  );
}
