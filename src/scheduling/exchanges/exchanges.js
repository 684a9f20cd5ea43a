// An exchange is a few trades between a flagged member and colleagues, which together remove the flag.
import { groupBy, sumBy } from '../../utils/collections';
import { getCellKey } from '../edits/assignmentChanges';
import { assessFairness } from '../fairness/fairness';
import { listFlaggedMeasures } from '../fairness/flags';
import { applyChangesToContext, createCellChange } from '../roster/rosterContext';
import { createParty, getUnflaggedRanges } from './parties';
import { findBestTrade } from './trades';

/**
 * @typedef {object} Exchange
 * @property {import('./trades').Move[]} moves In date order.
 * @property {import('../../services/api/schema').AssignmentChange[]} changes
 */

const EXCHANGE_COUNT = 3;
const MAX_MOVE_COUNT = 12;
// These two bound the work, whatever the size of the team.
const MAX_TRIED_PARTNER_COUNT = 60;
const MAX_TRADING_PARTNER_COUNT = 6;

/** How much of the flag's measure the colleague of `row` can take over, or give up. */
function getSpareCapacity(row, flag, { hoursFlag }) {
  const [measure] = flag.measures;
  if (measure !== 'minutes') {
    const { count, share } = row.duties[measure];
    return (share ?? count) - count;
  }
  if (row.targetMinutes === 0) return 0;
  return (row.dueMinutes - row.assignedMinutes) * (hoursFlag === 'over' ? 1 : -1);
}

/** @returns {import('./trades').Search} */
function createSearch(context, now, flag, ranges) {
  const assignmentsByShift = groupBy(context.assignments, (cell) => cell.date + cell.shiftTypeId);
  return {
    context,
    now,
    listMembers: ({ date, shiftType }) =>
      assignmentsByShift
        .get(date + shiftType.id)
        .map(({ membershipId }) => context.membersById.get(membershipId)),
    getExcess: (totals) =>
      sumBy(flag.measures, (name) =>
        Math.max(0, ranges[name].min - totals[name], totals[name] - ranges[name].max),
      ),
  };
}

/** Goes on from `firstTrade` with each partner in turn. Returns `{ moves, cost }`, or null if the flag remains. */
function completeExchange(search, firstTrade, otherPartners) {
  let { subject, moves, cost } = firstTrade;
  const partners = [firstTrade.partner, ...otherPartners];
  while (search.getExcess(subject.totals) > 0) {
    if (partners.length === 0 || moves.length >= MAX_MOVE_COUNT) return null;
    const usedDates = moves.map(({ shift }) => shift.date);
    const trade = findBestTrade(search, subject, partners.shift(), usedDates);
    if (!trade) continue;
    subject = trade.subject;
    moves = [...moves, ...trade.moves];
    cost += trade.cost;
    partners.unshift(trade.partner);
  }
  return { moves, cost };
}

/** @returns {Exchange} */
function createExchange(context, moves) {
  const createChange = (membershipId, date, shift) =>
    createCellChange(context, { membershipId, date }, shift?.shiftType.id ?? null, shift?.details);
  // In a swap on one date, the shift that a cell receives replaces its clearing.
  const changes = [
    ...moves.map(({ shift, ownerId }) => createChange(ownerId, shift.date)),
    ...moves.map(({ shift, recipient }) => createChange(recipient.id, shift.date, shift)),
  ];
  return {
    moves: [...moves].sort((first, second) => first.shift.dayNumber - second.shift.dayNumber),
    changes: [...new Map(changes.map((change) => [getCellKey(change), change])).values()],
  };
}

function listFlagKeys({ rows }) {
  return rows.flatMap((row) => listFlaggedMeasures(row).map((name) => `${row.member.id} ${name}`));
}

/**
 * Returns up to three exchanges, least disruptive first, that remove a real `flag` from the row of
 * `membershipId` in `fairness[scope]`. None adds a warning, a gap or a real flag in that scope, or
 * breaks a wish.
 *
 * @param {{ fairness: object, history?: object, now: number }} sources `fairness` is the review's.
 * @returns {Exchange[]}
 */
export function findExchanges(context, { fairness, history, now }, { scope, membershipId, flag }) {
  const rowsByMemberId = groupBy(
    Object.values(fairness).flatMap(({ rows }) => rows),
    (row) => row.member.id,
  );
  const flaggedRow = fairness[scope].rows.find(({ member }) => member.id === membershipId);
  const subject = createParty(context, rowsByMemberId.get(membershipId));
  const search = createSearch(context, now, flag, getUnflaggedRanges(flaggedRow, subject.totals));
  const partnerRows = fairness[scope].rows
    .filter(({ member }) => member.id !== membershipId && member.active && member.worksShifts)
    .sort(
      (first, second) =>
        getSpareCapacity(second, flag, flaggedRow) - getSpareCapacity(first, flag, flaggedRow),
    );

  const firstTradesByPartner = new Map();
  for (const { member } of partnerRows.slice(0, MAX_TRIED_PARTNER_COUNT)) {
    const partner = createParty(context, rowsByMemberId.get(member.id));
    const trade = findBestTrade(search, subject, partner, []);
    if (trade) firstTradesByPartner.set(partner, trade);
    if (firstTradesByPartner.size === MAX_TRADING_PARTNER_COUNT) break;
  }
  const partners = [...firstTradesByPartner.keys()];
  const exchanges = [...firstTradesByPartner]
    .map(([partner, trade]) =>
      completeExchange(
        search,
        trade,
        partners.filter((other) => other !== partner),
      ),
    )
    .filter(Boolean)
    .sort((first, second) => first.cost - second.cost)
    .map(({ moves }) => createExchange(context, moves));

  // An exchange can shift everyone's shares, so only a new assessment proves its result.
  const allowedKeys = listFlagKeys(fairness[scope]).filter(
    (key) => !flag.measures.some((name) => key === `${membershipId} ${name}`),
  );
  function removesFlag({ changes }) {
    const newContext = applyChangesToContext(context, changes);
    const newFairness = assessFairness(newContext, scope === 'history' ? history : undefined);
    return listFlagKeys(newFairness).every((key) => allowedKeys.includes(key));
  }
  const getKey = ({ changes }) => changes.map(getCellKey).sort().join();
  return [...groupBy(exchanges, getKey).values()]
    .map(([exchange]) => exchange)
    .slice(0, EXCHANGE_COUNT)
    .filter(removesFlag);
}
