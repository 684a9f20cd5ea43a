// In a trade two members exchange their cells on some dates, so every shift keeps its head count.
import { minutesInHour } from 'date-fns/constants';

import { DAYS_PER_WEEK, getDayNumber } from '../../utils/time/dates';
import { listAddedSkillGaps } from '../cover/skillGaps';
import { canReceiveCell, hasNewConflict, mapMeasures, MEASURES, replaceShifts } from './parties';

/**
 * @typedef {object} Search
 * @property {import('../roster/rosterContext').RosterContext} context
 * @property {number} now A shift that has started is never moved.
 * @property {(shift: object) => object[]} listMembers The members on a shift.
 * @property {(totals: import('./parties').Totals) => number} getExcess What is left of the flag.
 *
 * @typedef {{ shift: import('../shifts/shifts').Shift, ownerId: string, recipient: object }} Move
 */

// Moving the two members this much further from their due hours costs as much as moving one shift.
const MINUTES_PER_MOVE = 8 * minutesInHour;
const MAX_PAIRED_DATE_COUNT = 2;
// The rule list is the costly test, so only the most promising trades reach it.
const MAX_CHECKED_TRADE_COUNT = 24;

function findShift({ shifts }, date) {
  return shifts.find((shift) => shift.date === date) ?? null;
}

/** @returns {Move[]} */
function listMoves(first, second, dates) {
  const listGivenShifts = (owner, recipient) =>
    owner.shifts
      .filter(({ date }) => dates.includes(date))
      .map((shift) => ({ shift, ownerId: owner.member.id, recipient: recipient.member }));
  return [...listGivenShifts(first, second), ...listGivenShifts(second, first)];
}

function takeCells(party, otherParty, dates) {
  return replaceShifts(party, [
    ...party.shifts.filter(({ date }) => !dates.includes(date)),
    ...otherParty.shifts.filter(({ date }) => dates.includes(date)),
  ]);
}

function canTradeDate({ context, now, listMembers }, subject, partner, date) {
  const canMove = (move) =>
    move.shift.startsAt > now &&
    listAddedSkillGaps(context, move.shift, listMembers(move.shift), move).length === 0;
  return (
    canReceiveCell(context, partner, date, findShift(subject, date)) &&
    canReceiveCell(context, subject, date, findShift(partner, date)) &&
    listMoves(subject, partner, [date]).every(canMove)
  );
}

/** Returns the dates on which the two rows differ, for each stretch of up to a week that can be traded. */
function listBlockDates(search, subject, partner, usedDates) {
  const dates = search.context.dates.filter(
    (date) => findShift(subject, date)?.shiftType.id !== findShift(partner, date)?.shiftType.id,
  );
  const isTradable = dates.map(
    (date) => !usedDates.includes(date) && canTradeDate(search, subject, partner, date),
  );
  const dayNumbers = dates.map(getDayNumber);
  const blocks = [];
  for (let firstIndex = 0; firstIndex < dates.length; firstIndex += 1) {
    const endDayNumber = dayNumbers[firstIndex] + DAYS_PER_WEEK;
    for (
      let index = firstIndex;
      isTradable[index] && dayNumbers[index] < endDayNumber;
      index += 1
    ) {
      blocks.push(dates.slice(firstIndex, index + 1));
    }
  }
  return blocks;
}

function createTrade(subject, partner, dates) {
  const moves = listMoves(subject, partner, dates);
  const newSubject = takeCells(subject, partner, dates);
  const newPartner = takeCells(partner, subject, dates);
  const cost = getCost(moves.length, subject, newSubject.totals, partner, newPartner.totals);
  return { dates, moves, cost, subject: newSubject, partner: newPartner };
}

function isWithinRanges({ ranges }, totals) {
  return MEASURES.every(
    (name) => ranges[name].min <= totals[name] && totals[name] <= ranges[name].max,
  );
}

function getAddedDeviation({ dueMinutes, totals }, { minutes }) {
  if (dueMinutes === null) return 0;
  return Math.abs(minutes - dueMinutes) - Math.abs(totals.minutes - dueMinutes);
}

function getCost(moveCount, subject, subjectTotals, partner, partnerTotals) {
  const deviation =
    getAddedDeviation(subject, subjectTotals) + getAddedDeviation(partner, partnerTotals);
  return moveCount + Math.max(0, deviation) / MINUTES_PER_MOVE;
}

/**
 * Returns how much of the flag the trade of `blocks` removes for each unit of cost, from the sum of
 * their effects. It is 0 for a trade that would flag either member.
 */
function estimateValue({ getExcess }, subject, partner, [first, second]) {
  const sumTotals = (party, side) =>
    second
      ? mapMeasures(
          (name) => first[side].totals[name] + second[side].totals[name] - party.totals[name],
        )
      : first[side].totals;
  const subjectTotals = sumTotals(subject, 'subject');
  const gain = getExcess(subject.totals) - getExcess(subjectTotals);
  if (gain <= 0 || !isWithinRanges(subject, subjectTotals)) return 0;
  const partnerTotals = sumTotals(partner, 'partner');
  if (!isWithinRanges(partner, partnerTotals)) return 0;

  const moveCount = first.moves.length + (second?.moves.length ?? 0);
  return gain / getCost(moveCount, subject, subjectTotals, partner, partnerTotals);
}

/**
 * Returns the trade that best reduces the flag of `subject` without a new conflict, skill gap or flag,
 * or null. It is one block of dates, or two short ones of which the second makes up for the first.
 *
 * @param {Search} search
 */
export function findBestTrade(search, subject, partner, usedDates) {
  const { context, getExcess } = search;
  const reducesExcess = (trade) => getExcess(trade.subject.totals) < getExcess(subject.totals);
  const keepsRules = (trade) =>
    !hasNewConflict(context, trade.partner) && !hasNewConflict(context, trade.subject);
  const blocks = listBlockDates(search, subject, partner, usedDates).map((dates) =>
    createTrade(subject, partner, dates),
  );
  const shortBlocks = blocks.filter(({ dates }) => dates.length <= MAX_PAIRED_DATE_COUNT);
  const firstBlocks = shortBlocks.filter(reducesExcess);
  const secondBlocks = shortBlocks.filter((block) => !reducesExcess(block));
  const pairs = firstBlocks.flatMap((first) =>
    secondBlocks
      .filter(({ dates }) => !dates.some((date) => first.dates.includes(date)))
      .map((second) => [first, second]),
  );

  const candidates = [...blocks.filter(reducesExcess).map((block) => [block]), ...pairs]
    .map((parts) => ({ parts, value: estimateValue(search, subject, partner, parts) }))
    .filter(({ value }) => value > 0)
    .sort((first, second) => second.value - first.value);
  const resultsByBlock = new Map();
  function canPairBlock(block) {
    if (!resultsByBlock.has(block)) resultsByBlock.set(block, keepsRules(block));
    return resultsByBlock.get(block);
  }
  let checkedCount = 0;
  for (const { parts } of candidates) {
    if (checkedCount === MAX_CHECKED_TRADE_COUNT) break;
    if (parts.length > 1 && !parts.every(canPairBlock)) continue;
    checkedCount += 1;
    const trade = createTrade(
      subject,
      partner,
      parts.flatMap((part) => part.dates),
    );
    const isFair = [trade.subject, trade.partner].every((party) =>
      isWithinRanges(party, party.totals),
    );
    if (isFair && reducesExcess(trade) && keepsRules(trade)) return trade;
  }
  return null;
}
