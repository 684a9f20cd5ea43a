// A shape is a `typeof` result, an array of one shape, or an object of shapes. It lists the fields
// without which a screen cannot render, and allows any others.

const SNAPSHOT_SHAPE = {
  startDate: 'string',
  endDate: 'string',
  weeks: 'number',
  timeZone: 'string',
  members: [{ id: 'string', displayName: 'string' }],
  shiftTypes: [{ id: 'string', name: 'string', start: 'string', end: 'string', colour: 'string' }],
  assignments: [{ membershipId: 'string', date: 'string', shiftTypeId: 'string' }],
  dayNotes: [{ date: 'string', text: 'string' }],
};

/** None of these resources holds a draft or an invite code. */
const SHAPES_BY_RESOURCE = {
  user: { id: 'string', displayName: 'string', email: 'string' },
  teams: [
    { id: 'string', name: 'string', timeZone: 'string', membershipId: 'string', role: 'string' },
  ],
  latestPublications: {
    publications: [
      {
        id: 'string',
        version: 'number',
        publishedAt: 'string',
        snapshot: SNAPSHOT_SHAPE,
        ownChanges: [{ kind: 'string', date: 'string' }],
        ownNoteChanges: [{ date: 'string', after: 'string' }],
        ownLeave: [{ startDate: 'string', endDate: 'string' }],
      },
    ],
  },
};

export const OFFLINE_RESOURCES = Object.keys(SHAPES_BY_RESOURCE);

export function assertResourceShape(resource, data) {
  if (!hasShape(data, SHAPES_BY_RESOURCE[resource])) {
    throw new TypeError(`the stored data of resource "${resource}" has an unexpected shape`);
  }
}

function hasShape(value, shape) {
  if (typeof shape === 'string') return typeof value === shape;
  if (Array.isArray(shape)) {
    return Array.isArray(value) && value.every((item) => hasShape(item, shape[0]));
  }
  return Object.keys(shape).every((field) => hasShape(value?.[field], shape[field]));
}
