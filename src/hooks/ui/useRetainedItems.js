import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

import { indexById } from '../../utils/collections';

/**
 * Returns the `items` that have passed `isListed` since the component mounted, so that no row moves
 * under a finger when one is answered or deleted. Each keeps its index and has its latest value, and
 * new ones go last. One that is no longer in `items` has `isDeleted`.
 */
export function useRetainedItems(items, isListed = () => true) {
  const [previousItems, setPreviousItems] = useState([]);
  const previousItemsById = indexById(previousItems);
  const newItems = items.filter((item) => isListed(item) && !previousItemsById.has(item.id));
  const itemsById = indexById(items);
  const retainedItems = [
    ...previousItems.map((item) => itemsById.get(item.id) ?? item),
    ...newItems,
  ];
  // Compared by value, since a caller may build `items` anew on each render.
  const hasChanged = replaceEqualDeep(previousItems, retainedItems) !== previousItems;
  if (hasChanged) setPreviousItems(retainedItems);

  return retainedItems.map((item) =>
    itemsById.has(item.id) ? item : { ...item, isDeleted: true },
  );
}
