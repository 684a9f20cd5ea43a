import { renderHook } from '@testing-library/react-native';

import { useRetainedItems } from './useRetainedItems';

const buildItem = (id, isOpen = true) => ({ id, isOpen });

function renderItems(initialProps) {
  return renderHook((items) => useRetainedItems(items, ({ isOpen }) => isOpen), { initialProps });
}

test('leaves out an item that was never listed', () => {
  const { result } = renderItems([buildItem('a', false), buildItem('b')]);

  expect(result.current).toEqual([buildItem('b')]);
});

test('an answered item keeps its index and has its latest value', () => {
  const { result, rerender } = renderItems([buildItem('a'), buildItem('b')]);

  rerender([buildItem('b'), buildItem('a', false)]);

  expect(result.current).toEqual([buildItem('a', false), buildItem('b')]);
});

test('a deleted item keeps its index and is marked', () => {
  const { result, rerender } = renderItems([buildItem('a'), buildItem('b')]);

  rerender([buildItem('b')]);

  expect(result.current).toEqual([{ ...buildItem('a'), isDeleted: true }, buildItem('b')]);
});

test('a deleted item has the last value that it was listed with', () => {
  const { result, rerender } = renderItems([{ ...buildItem('a'), membershipId: 'joiner' }]);
  rerender([{ ...buildItem('a'), membershipId: 'linked' }]);

  rerender([]);

  expect(result.current).toMatchObject([{ membershipId: 'linked', isDeleted: true }]);
});

test('a new item goes last', () => {
  const { result, rerender } = renderItems([buildItem('b')]);

  rerender([buildItem('a'), buildItem('b')]);

  expect(result.current).toEqual([buildItem('b'), buildItem('a')]);
});
