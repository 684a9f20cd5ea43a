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
  const retainedItems = [...previousItems, ...newItems];
  if (newItems.length > 0) setPreviousItems(retainedItems);

  const itemsById = indexById(items);
  return retainedItems.map((item) => itemsById.get(item.id) ?? { ...item, isDeleted: true });
}
