import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  FormIntro,
  ListCard,
  Note,
  Screen,
  SectionHeader,
} from '../../components/common';
import { ShiftTypeRow } from '../../components/setup/ShiftTypeRow';
import { formatSkillNeeds } from '../../components/setup/skills/formatSkills';
import { TileGroup } from '../../components/setup/TileGroup';
import { SHIFT_SETS } from '../../constants/setupTemplates';
import { useShiftTypes } from '../../hooks/setup/shiftTypes';
import { useAddShiftSet } from '../../hooks/setup/useAddShiftSet';
import { getWeeklyDemand } from '../../scheduling/setup/requiredCounts';
import { listActiveShiftTypes } from '../../scheduling/shifts/shifts';
import { showToast } from '../../services/toast';
import { formatList } from '../../utils/format/formatNames';
import { formatRequiredCounts } from '../../components/setup/formatSetup';
import {
  buildShiftTypes,
  listMissingShiftTypes,
  listSetSkills,
} from '../../scheduling/setup/readyMadeSetups';

function formatNames(records) {
  return formatList(records.map(({ name }) => name));
}

function formatNeeds(shiftType, skills) {
  const parts = [
    formatRequiredCounts(shiftType.requiredCounts),
    formatSkillNeeds(shiftType, skills),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function ReadyMadeShiftsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shiftTypesQuery = useShiftTypes();
  const addShiftSet = useAddShiftSet();
  const [shiftSet, setShiftSet] = useState(SHIFT_SETS[0]);

  const skills = listSetSkills(shiftSet);
  const shiftTypes = buildShiftTypes(shiftSet, skills);
  const activeShiftTypes = listActiveShiftTypes(shiftTypesQuery.data ?? []);
  const missingShiftTypes = listMissingShiftTypes(shiftTypes, activeShiftTypes);
  const skippedShiftTypes = shiftTypes.filter((entry) => !missingShiftTypes.includes(entry));
  const options = SHIFT_SETS.map((value) => ({
    value,
    icon: value.icon,
    label: t(`setup.readyMadeShifts.sets.${value.id}.label`),
  }));

  function handleAdded() {
    const names = formatNames(missingShiftTypes);
    showToast({ type: 'success', message: t('setup.readyMadeShifts.added', { names }) });
    navigation.goBack();
  }

  function handleAdd() {
    const shiftNames = missingShiftTypes.map(({ name }) => name);
    addShiftSet.mutate({ shiftSet, shiftNames }, { onSuccess: handleAdded });
  }

  return (
    <Screen
      title={t('setup.readyMadeShifts.title')}
      queries={[shiftTypesQuery]}
      footer={
        <ButtonRow>
          <Button
            requiresConnection
            mode="outlined"
            onPress={() => navigation.replace('ShiftTypeEditor')}
          >
            {t('setup.readyMadeShifts.custom')}
          </Button>
          <Button
            requiresConnection
            disabled={missingShiftTypes.length === 0}
            loading={addShiftSet.isPending}
            onPress={handleAdd}
          >
            {t('setup.readyMadeShifts.add', { count: missingShiftTypes.length })}
          </Button>
        </ButtonRow>
      }
    >
      <FormIntro
        title={t('setup.readyMadeShifts.question')}
        message={t('setup.readyMadeShifts.message')}
      />
      <TileGroup
        label={t('setup.readyMadeShifts.question')}
        options={options}
        value={shiftSet}
        onValueChange={setShiftSet}
      />
      <SectionHeader
        title={t(`setup.readyMadeShifts.sets.${shiftSet.id}.title`)}
        detail={t('setup.cover.weeklyShifts', { count: getWeeklyDemand(shiftTypes).shiftCount })}
      />
      <ListCard>
        {shiftTypes.map((shiftType) => (
          <ShiftTypeRow
            key={shiftType.name}
            shiftType={shiftType}
            detail={formatNeeds(shiftType, skills)}
          />
        ))}
      </ListCard>
      {skills.length > 0 && (
        <Note
          icon="account-star-outline"
          message={t('setup.readyMadeShifts.addsSkills', { names: formatNames(skills) })}
        />
      )}
      {skippedShiftTypes.length > 0 && (
        <Note
          message={t('setup.readyMadeShifts.skipped', {
            count: skippedShiftTypes.length,
            names: formatNames(skippedShiftTypes),
          })}
        />
      )}
    </Screen>
  );
}
