import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
} from '../../components/common';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { PatternSection } from '../../components/setup/patterns/PatternSection';
import { ShiftTypeSection } from '../../components/setup/ShiftTypeSection';
import { WorkplaceSection } from '../../components/setup/WorkplaceSection';
import { useMembers } from '../../hooks/staff/members';
import { usePatterns } from '../../hooks/setup/patterns';
import { useShiftTypes } from '../../hooks/setup/shiftTypes';
import { useSkills } from '../../hooks/setup/skills';
import { useSpecialDates } from '../../hooks/setup/specialDates';
import { listActiveShiftTypes } from '../../scheduling/shifts/shifts';
import { useTeamToday } from '../../hooks/time/useTeamToday';

function EmptySetup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      title={t('setup.shiftTypes.emptyTitle')}
      message={t('setup.shiftTypes.emptyMessage')}
    >
      <Button requiresConnection onPress={() => navigation.navigate('ReadyMadeShifts')}>
        {t('setup.shiftTypes.chooseSet')}
      </Button>
      <Button
        requiresConnection
        mode="text"
        icon="plus"
        onPress={() => navigation.navigate('ShiftTypeEditor')}
      >
        {t('setup.shiftTypes.add')}
      </Button>
    </EmptyState>
  );
}

function ReadyMadeSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('setup.readyMade')} />
      <ListCard>
        <ListRow
          icon="clock-plus-outline"
          title={t('setup.readyMadeShifts.title')}
          subtitle={t('setup.readyMadeShifts.hint')}
          onPress={() => navigation.navigate('ReadyMadeShifts')}
        />
        <ListRow
          icon="calendar-sync-outline"
          title={t('setup.readyMadePatterns.title')}
          subtitle={t('setup.readyMadePatterns.hint')}
          onPress={() => navigation.navigate('ReadyMadePatterns')}
        />
      </ListCard>
    </>
  );
}

export function SetupScreen() {
  const queries = [
    useShiftTypes(),
    usePatterns(),
    useMembers(),
    useSkills(),
    useSpecialDates({ startDate: useTeamToday() }),
  ];
  const [allShiftTypes = [], patterns = [], members = [], skills, specialDates] = queries.map(
    (query) => query.data,
  );
  const shiftTypes = listActiveShiftTypes(allShiftTypes);

  return (
    <Screen queries={queries} actions={<NotificationBell />}>
      {shiftTypes.length === 0 ? (
        <EmptySetup />
      ) : (
        <>
          <ShiftTypeSection shiftTypes={shiftTypes} />
          <WorkplaceSection shiftTypes={shiftTypes} skills={skills} specialDates={specialDates} />
          <PatternSection patterns={patterns} shiftTypes={shiftTypes} members={members} />
          <ReadyMadeSection />
        </>
      )}
    </Screen>
  );
}
