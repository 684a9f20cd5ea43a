import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';

/** `memo` that compares arrays and plain objects by value, because every edit rebuilds them. */
export function memoByValue(Component) {
  return memo(Component, (previous, next) => replaceEqualDeep(previous, next) === previous);
}
