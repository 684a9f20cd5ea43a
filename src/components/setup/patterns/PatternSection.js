import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listPatternMembers } from '../../../scheduling/setup/patternUsage';
import { Button, ButtonRow, ListCard, ListRow, ShiftIcon } from '../../common';
import { AddSectionHeader } from '../AddSectionHeader';
import { PatternCard } from './PatternCard';
import { StaggerSheet } from './StaggerSheet';

function TeamPatternCard({ pattern, shiftTypes, members }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isStaggering, setIsStaggering] = useState(false);
  const { id: patternId, name, cycle } = pattern;

  return (
    <PatternCard
      name={name}
      cycle={cycle}
      shiftTypes={shiftTypes}
      detail={t('setup.patterns.people', { count: members.length })}
      onPress={() => navigation.navigate('PatternEditor', { patternId })}
    >
      <ButtonRow>
        <Button
          compact
          mode="text"
          icon="account-multiple-check-outline"
          accessibilityLabel={t('setup.patternMembers.openLabel', { name })}
          onPress={() => navigation.navigate('PatternMembers', { patternId })}
        >
          {t('setup.patternMembers.title')}
        </Button>
        {members.length > 1 && (
          <Button
            compact
            mode="text"
            icon="stairs"
            accessibilityLabel={t('setup.stagger.title', { name })}
            onPress={() => setIsStaggering(true)}
          >
            {t('setup.stagger.open')}
          </Button>
        )}
      </ButtonRow>
      {isStaggering && (
        <StaggerSheet
          pattern={pattern}
          members={members}
          shiftTypes={shiftTypes}
          onDismiss={() => setIsStaggering(false)}
        />
      )}
    </PatternCard>
  );
}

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
      {patterns.map((pattern) => (
        <TeamPatternCard
          key={pattern.id}
          pattern={pattern}
          shiftTypes={shiftTypes}
          members={listPatternMembers(members, pattern.id)}
        />
      ))}
    </>
  );
}
