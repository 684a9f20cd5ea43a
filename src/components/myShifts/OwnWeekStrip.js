import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { ShiftChip, Touchable } from '../common';
import { CornerBadge } from '../roster/CornerBadge';
import { DayLabel, describeDay } from '../roster/DayLabel';
import { LeaveTile } from '../roster/LeaveTile';

function ShiftButton({ day, shift, showsDay, onPress }) {
  const { t } = useTranslation();
  const { shiftType, change, isOnLeave } = shift;
  const description = [
    describeDay(day),
    shiftType.name,
    change && t('myShifts.changed'),
    isOnLeave && t('myShifts.onLeave'),
  ];

  return (
    <Touchable
      aria-label={description.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.cell}
    >
      {showsDay && <DayLabel {...day} />}
      <View>
        {isOnLeave ? <LeaveTile leaveType="other" /> : <ShiftChip shift={shift} />}
        {change && <CornerBadge icon="pencil" tone="primary" />}
      </View>
    </Touchable>
  );
}

function DayOff({ day }) {
  const { t } = useTranslation();
  return (
    <View accessible aria-label={`${describeDay(day)}, ${t('common.off')}`} style={styles.cell}>
      <DayLabel {...day} />
      <ShiftChip />
    </View>
  );
}

/** Seven `{ date, shifts }` days. A day has several shifts only across teams. */
export function OwnWeekStrip({ days, onShiftPress }) {
  const today = useTeamToday();
  return (
    <View style={styles.strip}>
      {days.map(({ date, shifts }) => {
        const day = { date, isToday: date === today };
        return (
          <View key={date} style={styles.column}>
            {shifts.length === 0 && <DayOff day={day} />}
            {shifts.map((shift, index) => (
              <ShiftButton
                key={shift.team.id}
                day={day}
                shift={shift}
                showsDay={index === 0}
                onPress={() => onShiftPress(shift)}
              />
            ))}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  column: { flex: 1, gap: SPACING.xs },
  cell: { alignItems: 'center', gap: SPACING.xs },
});
