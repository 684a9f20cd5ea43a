import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SectionHeader, ShiftPalette } from '../../components/common';
import { PatternCard } from '../../components/setup/PatternCard';
import { ShiftTypesRequired } from '../../components/setup/ShiftTypesRequired';
import { PATTERN_TEMPLATES } from '../../constants/setupTemplates';
import { formatCycleHours } from '../../components/setup/formatSetup';
import { buildCycle } from '../../scheduling/setup/readyMadeSetups';

function TemplateCard({ template, shiftType, shiftTypes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`setup.readyMadePatterns.names.${template.id}`);
  const name = t('setup.readyMadePatterns.name', { pattern: title, shift: shiftType.name });
  const cycle = buildCycle(template, shiftType.id);

  return (
    <PatternCard
      name={title}
      cycle={cycle}
      shiftTypes={shiftTypes}
      detail={formatCycleHours(cycle, shiftTypes)}
      onPress={() => navigation.navigate('PatternEditor', { template: { name, cycle } })}
    />
  );
}

function TemplateList({ shiftTypes }) {
  const { t } = useTranslation();
  const [shiftType, setShiftType] = useState(shiftTypes[0]);

  return (
    <Screen title={t('setup.readyMadePatterns.title')}>
      <SectionHeader title={t('setup.readyMadePatterns.shift')} />
      <ShiftPalette shiftTypes={shiftTypes} selectedId={shiftType.id} onSelect={setShiftType} />
      <SectionHeader title={t('setup.readyMadePatterns.pattern')} />
      {PATTERN_TEMPLATES.map((template) => (
        <TemplateCard
          key={template.id}
          template={template}
          shiftType={shiftType}
          shiftTypes={shiftTypes}
        />
      ))}
    </Screen>
  );
}

/** Choosing a pattern here saves nothing: it opens the pattern editor, filled in. */
export function ReadyMadePatternsScreen() {
  const { t } = useTranslation();
  return (
    <ShiftTypesRequired
      title={t('setup.readyMadePatterns.title')}
      message={t('setup.noShiftTypes.pattern')}
    >
      {(shiftTypes) => <TemplateList shiftTypes={shiftTypes} />}
    </ShiftTypesRequired>
  );
}
