import { getRosterQuery } from './rosterQueries';

describe('a refetch after an edit', () => {
  const { structuralSharing } = getRosterQuery({}, 'team', 'roster');
  const assignment = { membershipId: 'A', date: '2027-03-01', shiftTypeId: 'M' };
  const cachedRoster = { assignments: [assignment] };

  test('keeps the cached roster if it only adds null details', () => {
    const fetchedRoster = { assignments: [{ ...assignment, details: null }] };

    expect(structuralSharing(cachedRoster, fetchedRoster)).toBe(cachedRoster);
  });

  test.each([{ details: { note: 'Training' } }, { shiftTypeId: 'N', details: null }])(
    'takes the fetched %j',
    (fields) => {
      const fetchedRoster = { assignments: [{ ...assignment, ...fields }] };

      expect(structuralSharing(cachedRoster, fetchedRoster)).toEqual(fetchedRoster);
    },
  );
});
