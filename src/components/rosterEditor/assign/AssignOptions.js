import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useTimeFormat } from '../../../hooks/time/useTimeFormat';
import { isPreferredShift } from '../../../scheduling/rules/conflictRules';
import { listCover } from '../../../scheduling/cover/cover';
import { getAssignedShift } from '../../../scheduling/roster/rosterContext';
import { OptionCard, Pill, ShiftIcon } from '../../common';
import { CoverPill } from '../../roster/CoverPill';

/** The shifts that a cell can hold. An archived type is offered only to a cell that has it. */
export function AssignOptions({ context, cell: { membershipId, date }, selectedId, onSelect }) {
  const { t } = useTranslation();
  const { formatTimeRange } = useTimeFormat();
  const { member, availability } = context.schedulesByMemberId.get(membershipId);
  const assignedShift = getAssignedShift(context, membershipId, date);

  function renderOption(cover) {
    const shift = context.getShift(date, cover.shiftTypeId);
    const { shiftType } = shift;
    if (shift !== assignedShift && (shiftType.archived || !member.active)) return null;
    return (
      <OptionCard
        key={shiftType.id}
        selected={shiftType.id === selectedId}
        leading={<ShiftIcon shiftType={shiftType} />}
        title={shiftType.name}
        titleAccessory={
          isPreferredShift(shift, availability) && (
            <Pill
              tone="success"
              icon="heart"
              label={t('roster.assign.preferred')}
              style={styles.preferred}
            />
          )
        }
        subtitle={formatTimeRange(shiftType.start, shiftType.end)}
        trailing={<CoverPill cover={cover} />}
        onPress={() => onSelect(shiftType.id)}
      />
    );
  }

  return (
    <View role="radiogroup" style={styles.options}>
      {listCover(context, [date]).map(renderOption)}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  preferred: { minHeight: 22, paddingHorizontal: SPACING.sm },
});
