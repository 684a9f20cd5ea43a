// Android cannot read an AsyncStorage item above 2 MB. As plain JSON, three 4-week rosters of 200
// people pass that, because each assignment repeats two UUIDs.

// The whole cache is saved after each fetch of an offline resource, and publications seldom change.
const cachedEncodings = new WeakMap();

/**
 * Stores each distinct string once in `values`, and each assignment as indexes into it: its member,
 * date and shift type, then the JSON of any other fields.
 */
function encodeAssignments(assignments) {
  const indexesByValue = new Map();

  function getIndex(value) {
    if (!indexesByValue.has(value)) indexesByValue.set(value, indexesByValue.size);
    return indexesByValue.get(value);
  }

  const rows = assignments.map(({ membershipId, date, shiftTypeId, ...otherFields }) =>
    [membershipId, date, shiftTypeId, JSON.stringify(otherFields)].map(getIndex),
  );
  return { values: [...indexesByValue.keys()], rows };
}

function decodeAssignments({ values, rows }) {
  return rows.map((row) => {
    // A row of format version 1 has three indexes.
    const [membershipId, date, shiftTypeId, otherJson = '{}'] = row.map((index) => values[index]);
    return { membershipId, date, shiftTypeId, ...JSON.parse(otherJson) };
  });
}

/** Data other than a list of publications is returned as it is. */
function convertAssignments(data, convert) {
  if (!data.publications) return data;
  const publications = data.publications.map(({ snapshot, ...publication }) => ({
    ...publication,
    snapshot: { ...snapshot, assignments: convert(snapshot.assignments) },
  }));
  return { ...data, publications };
}

function getEncodedAssignments(assignments) {
  if (!cachedEncodings.has(assignments)) {
    cachedEncodings.set(assignments, encodeAssignments(assignments));
  }
  return cachedEncodings.get(assignments);
}

/** Returns a query's data in the form in which the offline cache stores it. */
export function encodeQueryData(data) {
  return convertAssignments(data, getEncodedAssignments);
}

export function decodeQueryData(storedData) {
  return convertAssignments(storedData, decodeAssignments);
}
