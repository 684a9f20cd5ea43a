import { act, renderHook } from '@testing-library/react-native';
import { useState } from 'react';

import { useCycleEditor } from './useCycleEditor';

function renderEditor(initialCycle) {
  return renderHook(() => useCycleEditor(...useState(initialCycle))).result;
}

test('a choice replaces the selected day and selects the next', () => {
  const editor = renderEditor(['M', 'M', 'M']);
  act(() => editor.current.selectDay(1));

  act(() => editor.current.setSelectedDay('N'));

  expect(editor.current).toMatchObject({ cycle: ['M', 'N', 'M'], selectedIndex: 2 });
});

test('a choice after the last day appends a day', () => {
  const editor = renderEditor(['M']);
  act(() => editor.current.selectDay(1));

  act(() => editor.current.setSelectedDay(null));

  expect(editor.current.cycle).toEqual(['M', null]);
});

test('the selection stops on day 84', () => {
  const editor = renderEditor(Array(83).fill('M'));
  act(() => editor.current.selectDay(83));

  act(() => editor.current.setSelectedDay('N'));

  expect(editor.current).toMatchObject({ selectedIndex: 83, isFull: true });
});

test('lengthening the cycle appends days off', () => {
  const editor = renderEditor(['M']);

  act(() => editor.current.setLength(2));

  expect(editor.current.cycle).toEqual(['M', null]);
});

test('shortening the cycle drops its last day and keeps the selection in range', () => {
  const editor = renderEditor(['M', 'N']);
  act(() => editor.current.selectDay(2));

  act(() => editor.current.setLength(1));

  expect(editor.current).toMatchObject({ cycle: ['M'], selectedIndex: 1 });
});
