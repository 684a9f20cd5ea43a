import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsNarrowBar } from './ActionBar';

test.each([
  [360, 1, false],
  [360, 1.3, true],
  [430, 1.15, false],
])('at %d pt and a text scale of %d, the bar is narrow: %s', (width, fontScale, expected) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height: 640, scale: 2, fontScale });

  const { result } = renderHook(useIsNarrowBar);

  expect(result.current).toBe(expected);
});
