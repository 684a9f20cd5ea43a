// Arranges shift requests into the cards of a list in which an answered card does not move.
import { groupBy, indexById } from '../../utils/collections';
import { getRequestCategory } from './shiftRequests';

/**
 * @typedef {object} RequestEntry
 * @property {string} id
 * @property {string} category The section that lists it.
 * @property {import('../../services/api/schema').ShiftRequest} request As it last was in that section.
 * @property {import('../../services/api/schema').ShiftRequest} [outcome] What the request has become, once
 *   it no longer belongs in that section. Its status is `unavailable` if the user can no longer read it.
 */

/** Returns an entry for each of `requests` and `previousEntries`. Only a new need for approval moves one. */
export function updateRequestEntries(previousEntries, requests, team) {
  const entriesById = indexById(
    previousEntries.map((entry) => ({
      ...entry,
      outcome: { ...entry.request, status: 'unavailable' },
    })),
  );
  for (const request of requests) {
    const { id } = request;
    const category = getRequestCategory(request, team);
    const previous = entriesById.get(id);
    const isAnswered = previous && previous.category !== category && category !== 'toApprove';
    entriesById.set(id, isAnswered ? { ...previous, outcome: request } : { id, category, request });
  }
  return [...entriesById.values()];
}

function compareEntries({ category, request: first }, { request: second }) {
  if (category === 'closed') return Date.parse(second.updatedAt) - Date.parse(first.updatedAt);
  return (
    first.date.localeCompare(second.date) ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}

/** Maps each category to its entries: pending ones by shift date, closed ones by last change. */
export function groupEntriesByCategory(entries) {
  const groups = groupBy(entries, ({ category }) => category);
  groups.forEach((group) => group.sort(compareEntries));
  return groups;
}

/** Returns the entries of each card. Claims for the same shift share a card. */
export function groupEntriesIntoCards(entries) {
  const getCardKey = ({ request: { id, kind, date, shift } }) =>
    kind === 'claim' ? `${date} ${shift.shiftTypeId}` : id;
  return [...groupBy(entries, getCardKey).values()];
}
