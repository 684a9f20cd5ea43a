import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Note, Screen, SectionHeader, ShiftPalette } from '../../components/common';
import { PatternCard } from '../../components/setup/patterns/PatternCard';
import { ShiftTypesRequired } from '../../components/setup/ShiftTypesRequired';
import { PATTERN_TEMPLATES } from '../../constants/setupTemplates';
import { formatCycleHours } from '../../components/setup/formatSetup';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { buildCycle, isWithinRules } from '../../scheduling/setup/readyMadeSetups';
import { formatList } from '../../utils/format/formatNames';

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
  const { rules } = useSelectedTeam();
  const templates = PATTERN_TEMPLATES.filter((entry) => isWithinRules(entry, shiftType, rules));
  const omittedNames = PATTERN_TEMPLATES.filter((entry) => !templates.includes(entry)).map(
    ({ id }) => t(`setup.readyMadePatterns.names.${id}`),
  );

  return (
    <Screen title={t('setup.readyMadePatterns.title')}>
      <SectionHeader title={t('setup.readyMadePatterns.shift')} />
      <ShiftPalette shiftTypes={shiftTypes} selectedId={shiftType.id} onSelect={setShiftType} />
      <SectionHeader title={t('setup.readyMadePatterns.pattern')} />
      {templates.map((template) => (
        <TemplateCard
          key={template.id}
          template={template}
          shiftType={shiftType}
          shiftTypes={shiftTypes}
        />
      ))}
      {omittedNames.length > 0 && (
        <Note
          tone="muted"
          message={t('setup.readyMadePatterns.omitted', {
            count: omittedNames.length,
            names: formatList(omittedNames),
            shift: shiftType.name,
          })}
        />
      )}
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
