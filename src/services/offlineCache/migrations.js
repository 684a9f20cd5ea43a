// Converts the data of each released cache format into the next. When a cached response gains a
// field, give it here the value that the server's migration gives to existing rows.
import { DEFAULT_RULES } from '../../scheduling/rules/workingRules';
import { getShiftLabels } from '../../scheduling/shifts/labels';

const NO_BREAK = { breakMinutes: 0, breakStart: null };

/** Version 1 stored no `kind`. The wording of `redefined` is true of any change with both sides. */
function migrateShiftChange({ before, after, ...change }) {
  const kindOfExistingShift = after ? 'redefined' : 'removed';
  return {
    ...change,
    kind: before ? kindOfExistingShift : 'added',
    before: before && { ...before, ...NO_BREAK },
    after: after && { ...after, ...NO_BREAK },
  };
}

function migrateShiftTypes(shiftTypes) {
  const labels = getShiftLabels(shiftTypes);
  return shiftTypes.map((shiftType) => ({
    ...shiftType,
    label: labels.get(shiftType.id),
    ...NO_BREAK,
    requiredSkillId: null,
    skillMinimums: [],
  }));
}

function migratePublication(publication) {
  const ownChanges = publication.ownChanges.map(migrateShiftChange);
  const shiftTypes = migrateShiftTypes(publication.snapshot.shiftTypes);
  const snapshot = { ...publication.snapshot, shiftTypes };
  return { ...publication, snapshot, ownChanges, ownNoteChanges: [], ownLeave: [] };
}

/** Version 1 is release 1.0.0. */
const VERSION_1_MIGRATIONS = {
  teams: (teams) => teams.map((team) => ({ ...team, rules: DEFAULT_RULES })),
  // Without its `etag`, the list is replaced by the first response instead of being revalidated.
  latestPublications: ({ publications }) => ({
    publications: publications.map(migratePublication),
  }),
};

/** Index 0 converts version 1 into version 2. A resource without an entry is unchanged. */
const MIGRATIONS = [VERSION_1_MIGRATIONS];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** Returns the decoded `data` of `resource`, stored under `storedVersion`, in the current format. */
export function migrateQueryData(resource, data, storedVersion) {
  return MIGRATIONS.slice(storedVersion - 1).reduce(
    (migratedData, migrations) => migrations[resource]?.(migratedData) ?? migratedData,
    data,
  );
}
