/**
 * Returns the entries of `values` that differ from `record`. An update that sends only these keeps
 * what another manager saved in the other fields meanwhile.
 */
export function pickChangedFields(record, values) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(record[name]),
    ),
  );
}
