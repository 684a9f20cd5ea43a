import { buildShiftRequest } from '../../../dev/testing/builders';
import {
  groupEntriesByCategory,
  groupEntriesIntoCards,
  updateRequestEntries,
} from './requestEntries';

/** Returns a manager's entries after each of `requestLists` has been fetched in turn. */
function listEntries(...requestLists) {
  const team = { membershipId: 'A', role: 'manager' };
  return requestLists.reduce(
    (entries, requests) => updateRequestEntries(entries, requests.map(buildShiftRequest), team),
    [],
  );
}

test('an answered request keeps its section and its content', () => {
  expect(listEntries([{ status: 'accepted' }], [{ status: 'completed' }])).toMatchObject([
    { category: 'toApprove', request: { status: 'accepted' }, outcome: { status: 'completed' } },
  ]);
});

test('a request that is no longer listed stays as unavailable', () => {
  expect(listEntries([{ status: 'open' }], [])).toMatchObject([
    { category: 'offered', outcome: { status: 'unavailable' } },
  ]);
});

test('an offer that is taken again awaits approval again', () => {
  const [entry] = listEntries(
    [{ status: 'accepted' }],
    [{ status: 'open' }],
    [{ status: 'accepted' }],
  );

  expect(entry.category).toBe('toApprove');
  expect(entry.outcome).toBeUndefined();
});

test('claims for one shift share a card, earliest first', () => {
  const claim = { kind: 'claim', status: 'accepted' };
  const entries = listEntries([
    { ...claim, id: 'otherDate', date: '2027-03-04' },
    { ...claim, id: 'second', createdAt: '2027-02-22T10:00:00Z' },
    { ...claim, id: 'first', createdAt: '2027-02-22T09:00:00Z' },
  ]);

  const cards = groupEntriesIntoCards(groupEntriesByCategory(entries).get('toApprove'));

  expect(cards).toMatchObject([[{ id: 'first' }, { id: 'second' }], [{ id: 'otherDate' }]]);
});
