import { act } from '@testing-library/react-native';

import {
  advanceTime,
  foregroundApp,
  renderDataHook,
} from '../../../dev/testing/createTestServices';
import { synchronizeClock } from '../../utils/time/clock';
import { useNow } from './useNow';

afterEach(() => act(() => synchronizeClock(Date.now())));

test('ticks on the full minute', async () => {
  const { result } = await renderDataHook(useNow, { now: '2027-03-01T05:59:50Z' });

  await advanceTime(10_000);

  expect(result.current).toEqual(new Date('2027-03-01T06:00:00Z'));
});

test('catches up on foreground', async () => {
  const { result } = await renderDataHook(useNow);
  jest.setSystemTime(new Date('2027-03-02T09:30:00Z'));

  await foregroundApp();

  expect(result.current).toEqual(new Date('2027-03-02T09:30:00Z'));
});

test('follows the server at once when the phone’s clock is a day out', async () => {
  const { result } = await renderDataHook(useNow, { now: '2027-03-02T09:30:00Z' });

  act(() => synchronizeClock(Date.parse('2027-03-01T09:30:00Z')));

  expect(result.current).toEqual(new Date('2027-03-01T09:30:00Z'));
});
