import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { countPatternMembers } from '../../scheduling/setup/patternUsage';
import { Button, ListCard, ListRow, ShiftIcon } from '../common';
import { AddSectionHeader } from './AddSectionHeader';
import { PatternCard } from './PatternCard';

export function PatternSection({ patterns, shiftTypes, members }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <AddSectionHeader
        title={t('setup.patterns.title')}
        addLabel={t('setup.patterns.add')}
        onAdd={() => navigation.navigate('PatternEditor')}
      />
      {patterns.length === 0 && (
        <ListCard>
          <ListRow
            leading={<ShiftIcon icon="sync" />}
            title={t('setup.patterns.emptyTitle')}
            subtitle={t('setup.patterns.emptyMessage')}
            onPress={() => navigation.navigate('ReadyMadePatterns')}
          />
        </ListCard>
      )}
      {patterns.map(({ id, name, cycle }) => (
        <PatternCard
          key={id}
          name={name}
          cycle={cycle}
          shiftTypes={shiftTypes}
          detail={t('setup.patterns.people', { count: countPatternMembers(members, id) })}
          onPress={() => navigation.navigate('PatternEditor', { patternId: id })}
        >
          <Button
            compact
            mode="text"
            icon="account-multiple-check-outline"
            accessibilityLabel={t('setup.patternMembers.openLabel', { name })}
            onPress={() => navigation.navigate('PatternMembers', { patternId: id })}
          >
            {t('setup.patternMembers.title')}
          </Button>
        </PatternCard>
      ))}
    </>
  );
}
