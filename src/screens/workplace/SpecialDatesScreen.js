import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import {
  Button,
  CollapsibleList,
  EmptyState,
  ListCard,
  ListRow,
  Pill,
  Screen,
  SectionHeader,
} from '../../components/common';
import { formatSpecialCounts } from '../../components/setup/formatSetup';
import { useShiftTypes } from '../../hooks/setup/shiftTypes';
import { useSpecialDates } from '../../hooks/setup/specialDates';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { listActiveShiftTypes } from '../../scheduling/shifts/shifts';
import { formatFullDate } from '../../utils/format/formatDates';

function SpecialDateRow({ specialDate, shiftTypes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { date, name, isPublicHoliday } = specialDate;
  const lines = [name, formatFullDate(date), formatSpecialCounts(specialDate, shiftTypes)];
  const [title, ...details] = lines.filter(Boolean);

  return (
    <ListRow
      title={title}
      titleAccessory={
        isPublicHoliday && <Pill tone="primary" label={t('specialDates.publicHoliday')} />
      }
      subtitle={details.join('\n')}
      onPress={() => navigation.navigate('SpecialDateEditor', { date })}
    />
  );
}

/** `isCollapsed` shows the first few dates, and the others on request. */
function SpecialDateSection({ title, specialDates, shiftTypes, isCollapsed }) {
  const renderRow = (entry) => (
    <SpecialDateRow key={entry.date} specialDate={entry} shiftTypes={shiftTypes} />
  );

  if (specialDates.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {isCollapsed ? (
          <CollapsibleList
            items={specialDates}
            getKey={({ date }) => date}
            separator={<Divider bold horizontalInset />}
            renderItem={renderRow}
          />
        ) : (
          specialDates.map(renderRow)
        )}
      </ListCard>
    </>
  );
}

export function SpecialDatesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useTeamToday();
  const queries = [useSpecialDates(), useShiftTypes()];
  const [specialDates = [], allShiftTypes = []] = queries.map((query) => query.data);
  const shiftTypes = listActiveShiftTypes(allShiftTypes);
  const isEmpty = specialDates.length === 0;
  const addButton = (
    <Button requiresConnection icon="plus" onPress={() => navigation.navigate('SpecialDateEditor')}>
      {t('specialDates.add')}
    </Button>
  );

  return (
    <Screen title={t('specialDates.title')} queries={queries} footer={!isEmpty && addButton}>
      {isEmpty && (
        <EmptyState
          icon="calendar-star"
          title={t('specialDates.emptyTitle')}
          message={t('specialDates.emptyMessage')}
        >
          {addButton}
        </EmptyState>
      )}
      <SpecialDateSection
        title={t('specialDates.upcoming')}
        specialDates={specialDates.filter(({ date }) => date >= today)}
        shiftTypes={shiftTypes}
      />
      <SpecialDateSection
        isCollapsed
        title={t('specialDates.past')}
        specialDates={specialDates.filter(({ date }) => date < today).reverse()}
        shiftTypes={shiftTypes}
      />
    </Screen>
  );
}
