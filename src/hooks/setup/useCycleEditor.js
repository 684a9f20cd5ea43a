import { useState } from 'react';

import { LIMITS } from '../../constants/limits';

/**
 * Edits a pattern's `cycle` at a selected day, which advances after each choice. The index after
 * the last day can be selected too, and a choice there appends a day.
 */
export function useCycleEditor(cycle, onChange) {
  const [requestedIndex, selectDay] = useState(0);
  const lastIndex = Math.min(cycle.length, LIMITS.cycleDays - 1);
  const selectedIndex = Math.min(requestedIndex, lastIndex);

  /** A `shiftTypeId` of null is a day off. */
  function setSelectedDay(shiftTypeId) {
    onChange([...cycle.slice(0, selectedIndex), shiftTypeId, ...cycle.slice(selectedIndex + 1)]);
    selectDay(selectedIndex + 1);
  }

  /** Drops days from the end, or appends days off. */
  function setLength(length) {
    onChange(Array.from({ length }, (_, index) => cycle[index] ?? null));
    selectDay(Math.min(selectedIndex, length));
  }

  return {
    cycle,
    selectedIndex,
    isFull: cycle.length === LIMITS.cycleDays,
    selectDay,
    setSelectedDay,
    setLength,
  };
}
