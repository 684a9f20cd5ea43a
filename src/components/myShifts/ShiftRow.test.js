import { screen } from '@testing-library/react-native';

import { MORNING } from '../../../dev/testing/builders';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { ShiftRow } from './ShiftRow';

const PHOENIX_MINUTES_BEHIND_UTC = 420;

afterEach(() => jest.restoreAllMocks());

test.each([
  ['2027-03-13', 0],
  ['2027-03-14', 1],
])('a phone in Phoenix labels a Denver shift on %s %i times', async (date, labelCount) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(PHOENIX_MINUTES_BEHIND_UTC);

  await renderComponent(<ShiftRow date={date} shiftType={MORNING} timeZone="America/Denver" />);

  expect(screen.queryAllByText(/Denver time/)).toHaveLength(labelCount);
});
