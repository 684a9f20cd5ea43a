import { renderHook } from '@testing-library/react-native';

import '../../i18n';
import { useFairnessText } from './useFairnessText';

test.each([
  [{ duty: 'weekend', length: 3 }, 'Third weekend in a row'],
  [{ duty: 'weekend', length: 12 }, '12th weekend in a row'],
  [{ duty: 'night', length: 21 }, '21st night in a row'],
])('describes the run %j as "%s"', (run, expected) => {
  const { result } = renderHook(useFairnessText);

  expect(result.current.describeRun(run)).toBe(expected);
});
