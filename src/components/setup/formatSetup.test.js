import { MORNING } from '../../../dev/testing/schedulingBuilders';
import '../../i18n';
import { formatCycleHours, formatRequiredCounts } from './formatSetup';

test.each([
  [[2, 2, 2, 2, 2, 2, 2], 'Needs 2 every day'],
  [[1, 2, 2, 2, 2, 2, 1], 'Needs 2 on Mon–Fri, 1 on Sat–Sun'],
  [[0, 0, 0, 0, 0, 0, 2], 'Needs 2 on Sat'],
])('describes the required counts %j as “%s”', (requiredCounts, expectedText) => {
  expect(formatRequiredCounts(requiredCounts)).toBe(expectedText);
});

test('rounds a cycle’s weekly hours to one decimal place', () => {
  expect(formatCycleHours(['M', null, null], [MORNING])).toBe('About 18.7 h a week');
});
