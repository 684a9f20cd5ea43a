import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { getShortNames } from '../../scheduling/shifts/labels';
import { formatShiftDates } from '../../utils/format/formatAvailability';
import { formatList } from '../../utils/format/formatNames';
import { parseDate } from '../../utils/time/dates';
import { Icon, Skeleton, SkeletonBlock, ToneText } from '../common';
import { ICONS_BY_LEAVE_TYPE } from '../roster/LeaveTile';

const LINE_HEIGHT = 20;
const NAME_LIMIT = 4;
/** How many names a list over `NAME_LIMIT` keeps. */
const SHORTENED_NAME_COUNT = 2;

function Fact({ icon, tone = 'neutral', text, details = [] }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={LINE_HEIGHT} tone={tone === 'neutral' ? 'muted' : tone} />
      <View style={styles.text}>
        <ToneText variant="bodyMedium" tone={tone}>
          {text}
        </ToneText>
        {details.map((detail) => (
          <ToneText key={detail}>{detail}</ToneText>
        ))}
      </View>
    </View>
  );
}

export function LeaveFactsSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {['45%', '60%', '70%'].map((width) => (
        <SkeletonBlock key={width} width={width} height={LINE_HEIGHT} />
      ))}
    </Skeleton>
  );
}

export function ShiftsFact({ shifts }) {
  const { t } = useTranslation();
  const hasShifts = shifts.length > 0;
  return (
    <Fact
      icon={hasShifts ? 'calendar-remove-outline' : 'calendar-check-outline'}
      tone={hasShifts ? 'warning' : 'neutral'}
      text={t('availability.leaveFacts.shifts', { count: shifts.length })}
      details={formatShiftDates(shifts)}
    />
  );
}

/** `colleagues` is the result of `listColleaguesOnLeave` for `members`. */
export function ColleaguesFact({ colleagues, members }) {
  const { t } = useTranslation();
  const shortNames = getShortNames(members);

  function getTextOptions(listedMembers) {
    const names = listedMembers.map(({ id }) => shortNames.get(id));
    const items =
      names.length > NAME_LIMIT
        ? [
            ...names.slice(0, SHORTENED_NAME_COUNT),
            t('availability.leaveFacts.others', { count: names.length - SHORTENED_NAME_COUNT }),
          ]
        : names;
    return { count: names.length, names: formatList(items) };
  }

  return (
    <Fact
      icon="account-multiple-outline"
      text={t('availability.leaveFacts.colleaguesOff', getTextOptions(colleagues.approved))}
      details={
        colleagues.requested.length > 0
          ? [
              t(
                'availability.leaveFacts.colleaguesRequesting',
                getTextOptions(colleagues.requested),
              ),
            ]
          : []
      }
    />
  );
}

export function BookedDaysFact({ entry, count }) {
  const { t } = useTranslation();
  const [year, currentYear] = [entry.startDate, useTeamToday()].map((date) =>
    parseDate(date).getFullYear(),
  );
  const period =
    year === currentYear
      ? t('availability.leaveFacts.thisYear')
      : t('availability.leaveFacts.inYear', { year });
  return (
    <Fact
      icon={ICONS_BY_LEAVE_TYPE[entry.type]}
      text={t(`availability.leaveFacts.bookedDays.${entry.type}`, { count, period })}
    />
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
  skeleton: { gap: SPACING.sm },
});
