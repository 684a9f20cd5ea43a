// The ready-made shift sets and patterns. Each `id` is also the key of a name in the translations.

/** Returns `requiredCounts`, which run from Sunday to Saturday. */
function buildRequiredCounts({ weekday, saturday = weekday, sunday = saturday }) {
  return [sunday, weekday, weekday, weekday, weekday, weekday, saturday];
}

/** `minimums` holds the least number of people with each of the set's `skills`. */
function defineShift(id, start, end, colour, options) {
  const { unpopular = false, breakMinutes = 0, minimums = {}, ...counts } = options;
  const requiredCounts = buildRequiredCounts(counts);
  return { id, start, end, colour, unpopular, breakMinutes, minimums, requiredCounts };
}

const CARE_SHIFT = { weekday: 2, breakMinutes: 60, minimums: { nurse: 1 } };

/** Eight full-time people can meet the cover of any set. */
export const SHIFT_SETS = [
  {
    id: 'ward',
    icon: 'hospital-box-outline',
    shifts: [
      defineShift('morning', '07:00', '15:00', 'amber', { weekday: 2 }),
      defineShift('evening', '14:00', '22:00', 'teal', { weekday: 2, saturday: 1 }),
      defineShift('night', '22:00', '07:00', 'indigo', { weekday: 1, unpopular: true }),
    ],
  },
  {
    id: 'careHome',
    icon: 'hand-heart-outline',
    skills: ['nurse', 'seniorCarer', 'carer'],
    shifts: [
      defineShift('day', '08:00', '20:00', 'amber', CARE_SHIFT),
      defineShift('night', '20:00', '08:00', 'indigo', { ...CARE_SHIFT, unpopular: true }),
    ],
  },
  {
    id: 'cafe',
    icon: 'coffee-outline',
    shifts: [
      defineShift('opening', '07:00', '14:00', 'amber', { weekday: 1, saturday: 2 }),
      defineShift('lunch', '11:00', '15:00', 'green', { weekday: 1 }),
      defineShift('closing', '13:00', '20:00', 'violet', { weekday: 2, unpopular: true }),
    ],
  },
  {
    id: 'clinic',
    icon: 'stethoscope',
    shifts: [
      defineShift('early', '08:00', '16:00', 'sky', { weekday: 2, saturday: 0 }),
      defineShift('late', '12:00', '20:00', 'coral', { weekday: 2, saturday: 0, unpopular: true }),
      defineShift('saturday', '09:00', '13:00', 'pink', { weekday: 0, saturday: 2, sunday: 0 }),
    ],
  },
  {
    id: 'security',
    icon: 'shield-outline',
    shifts: [
      defineShift('day', '07:00', '19:00', 'amber', { weekday: 2, saturday: 1 }),
      defineShift('night', '19:00', '07:00', 'indigo', { weekday: 1, unpopular: true }),
    ],
  },
];

/** `days` starts on a Monday and has one character a day: `W` is worked and `-` is off. */
export const PATTERN_TEMPLATES = [
  { id: 'weekdays', days: 'WWWWW--' },
  { id: 'fourDayWeek', days: 'WWWW---' },
  { id: 'fourOnFourOff', days: 'WWWW----' },
  { id: 'twoTwoThree', days: 'WW--WWW--WW---' },
  { id: 'alternateWeekends', days: '-WWWW--WWWW-WW' },
];
