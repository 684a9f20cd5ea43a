import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useTimeFormat } from '../../../hooks/time/useTimeFormat';
import { listCover } from '../../../scheduling/cover/cover';
import { listSuppliedSkills } from '../../../scheduling/edits/skillEffects';
import { getAssignedShift } from '../../../scheduling/roster/rosterContext';
import { isPreferredShift } from '../../../scheduling/rules/conflictRules';
import { formatList } from '../../../utils/format/formatNames';
import { OptionCard, Pill, ShiftIcon } from '../../common';
import { CoverPill } from '../../roster/CoverPill';
import { AssignTile } from './AssignTile';

/** More options than this are drawn as tiles, several to a row. */
const MAXIMUM_ROW_COUNT = 4;

function AssignRow({ shift, cover, isPreferred, skillText, selected, onPress }) {
  const { t } = useTranslation();
  const { formatShiftRange } = useTimeFormat();
  return (
    <OptionCard
      selected={selected}
      leading={<ShiftIcon shiftType={shift.shiftType} />}
      title={shift.shiftType.name}
      titleAccessory={
        isPreferred && (
          <Pill
            tone="success"
            icon="heart"
            label={t('roster.assign.preferred')}
            style={styles.preferred}
          />
        )
      }
      subtitle={[formatShiftRange(shift), skillText].filter(Boolean).join('\n')}
      trailing={<CoverPill cover={cover} />}
      onPress={onPress}
    />
  );
}

/** The shifts that a cell can hold. An archived type is offered only to a cell that has it. */
export function AssignOptions({ context, cell: { membershipId, date }, selectedId, onSelect }) {
  const { t } = useTranslation();
  const { member, availability } = context.schedulesByMemberId.get(membershipId);
  const assignedShift = getAssignedShift(context, membershipId, date);
  const isAssigned = ({ shiftTypeId }) => shiftTypeId === assignedShift?.shiftType.id;
  const covers = listCover(context, [date]).filter(
    (cover) =>
      isAssigned(cover) ||
      (member.active && !context.shiftTypesById.get(cover.shiftTypeId).archived),
  );
  const isTiled = covers.length > MAXIMUM_ROW_COUNT;
  const Option = isTiled ? AssignTile : AssignRow;

  function renderOption(cover) {
    const { shiftTypeId } = cover;
    const shift = isAssigned(cover) ? assignedShift : context.getShift(date, shiftTypeId);
    const skillNames = listSuppliedSkills(context, shift, membershipId).map(({ name }) => name);
    const skillKey = isAssigned(cover) ? 'shift.assign.holdsSkill' : 'shift.assign.suppliesSkill';
    return (
      <Option
        key={shiftTypeId}
        shift={shift}
        cover={cover}
        isPreferred={isPreferredShift(shift, availability)}
        skillText={skillNames.length > 0 && t(skillKey, { skills: formatList(skillNames) })}
        selected={shiftTypeId === selectedId}
        onPress={() => onSelect(shiftTypeId)}
      />
    );
  }

  return (
    <View role="radiogroup" style={isTiled ? styles.tiles : styles.rows}>
      {covers.map(renderOption)}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  preferred: { minHeight: 22, paddingHorizontal: SPACING.sm },
});
