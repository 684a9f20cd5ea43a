import { act } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { buildTeam } from '../../../dev/testing/builders';
import { renderDataHook, settleApp } from '../../../dev/testing/createTestServices';
import { spyOnToasts } from '../../../dev/testing/spyOnToasts';
import { useSelectedTeamStore } from '../../stores/selectedTeamStore';
import { useCreatePattern, usePatterns } from '../setup/patterns';

const PATTERN = { name: 'Nights', cycle: ['N', null], anchorDate: '2027-03-01' };
const SERVER_ERROR = { status: 500, code: 'internal_error' };
const TWO_TEAMS = [buildTeam(), buildTeam({ id: 'cafe' })];

async function renderMutation(options) {
  const toasts = spyOnToasts();
  const view = await renderDataHook(
    () => ({
      form: useForm({ defaultValues: PATTERN }),
      patterns: usePatterns().data,
      ...useCreatePattern(),
    }),
    options,
  );

  async function submitPattern(mutateOptions, values = PATTERN) {
    act(() => void view.result.current.mutate(values, mutateOptions));
    await settleApp();
  }

  const getFieldError = (name) => view.result.current.form.getFieldState(name).error?.message;
  return { ...view, ...toasts, submitPattern, getFieldError };
}

async function selectTeam(teamId) {
  await act(async () => useSelectedTeamStore.getState().selectTeam(teamId));
}

test('the list shows a created record', async () => {
  const { result, submitPattern } = await renderMutation();

  await submitPattern();

  expect(result.current.patterns).toMatchObject([PATTERN]);
});

test('the list shows a record that was created during its first load', async () => {
  const { result, submitPattern } = await renderMutation({
    prepareServer: ({ holdNextResponse }) => holdNextResponse('listPatterns'),
  });

  await submitPattern();

  expect(result.current.patterns).toMatchObject([PATTERN]);
});

test('ignores a second tap while the first is pending', async () => {
  const { server, submitPattern } = await renderMutation();
  server.holdNextResponse('createPattern');

  await submitPattern();
  await submitPattern();

  expect(server.getRequests('createPattern')).toHaveLength(1);
});

test('Retry after a lost response creates nothing twice', async () => {
  const { server, submitPattern, pressToastAction } = await renderMutation();
  server.loseNextResponse('createPattern');
  await submitPattern();

  await pressToastAction();

  expect(server.getRequests('createPattern')).toHaveLength(2);
  expect(server.data.patterns).toHaveLength(1);
});

test('a second Save after a lost response creates nothing twice', async () => {
  const { server, submitPattern } = await renderMutation();
  server.loseNextResponse('createPattern');
  await submitPattern();

  await submitPattern();

  expect(server.data.patterns).toHaveLength(1);
});

test('saving a form that was edited after a lost response updates the record that it created', async () => {
  const { result, server, submitPattern } = await renderMutation();
  const { form } = result.current;
  server.loseNextResponse('createPattern');
  await submitPattern({ form });

  await submitPattern({ form }, { ...PATTERN, name: 'Late nights' });

  expect(server.data.patterns).toMatchObject([{ name: 'Late nights' }]);
});

test('saving the same values after a success creates a second record', async () => {
  const { server, submitPattern } = await renderMutation();
  await submitPattern();

  await submitPattern();

  expect(server.data.patterns).toHaveLength(2);
});

test("a successful Retry calls the caller's onSuccess", async () => {
  const { server, submitPattern, pressToastAction } = await renderMutation();
  const onSuccess = jest.fn();
  server.failNext('createPattern', SERVER_ERROR);
  await submitPattern({ onSuccess });

  await pressToastAction();

  expect(onSuccess.mock.calls).toMatchObject([[PATTERN]]);
});

test('a Retry after the screen closed saves without calling onSuccess', async () => {
  const { server, submitPattern, pressToastAction, unmount } = await renderMutation();
  const onSuccess = jest.fn();
  server.failNext('createPattern', SERVER_ERROR);
  await submitPattern({ onSuccess });
  unmount();

  await pressToastAction();

  expect(server.data.patterns).toHaveLength(1);
  expect(onSuccess).not.toHaveBeenCalled();
});

test('a Retry after a team switch writes to the original team', async () => {
  const { server, submitPattern, pressToastAction } = await renderMutation({ teams: TWO_TEAMS });
  server.failNext('createPattern', SERVER_ERROR);
  await submitPattern();
  await selectTeam('cafe');

  await pressToastAction();

  expect(server.data.patterns).toMatchObject([{ teamId: 'ward' }]);
});

test('a response that arrives after a team switch does not show in the new team', async () => {
  const { result, server, submitPattern } = await renderMutation({ teams: TWO_TEAMS });
  const releaseResponse = server.holdNextResponse('createPattern');
  await submitPattern();
  await selectTeam('cafe');

  releaseResponse();
  await settleApp();

  expect(result.current.patterns).toEqual([]);
});

test('a failure that arrives after sign-out shows no toast', async () => {
  const { server, services, submitPattern, listToasts } = await renderMutation();
  const releaseResponse = server.holdNextResponse('createPattern', SERVER_ERROR);
  await submitPattern();
  await act(services.session.end);

  releaseResponse();
  await settleApp();

  expect(listToasts()).toEqual([]);
});

test('a field error is shown at its field instead of in a toast', async () => {
  const { result, server, submitPattern, getFieldError, listToasts } = await renderMutation();
  const fieldErrors = [{ field: 'name', rule: 'max', parameter: '60' }];
  server.failNext('createPattern', { status: 422, code: 'validation_failed', fieldErrors });

  await submitPattern({ form: result.current.form });

  expect(getFieldError('name')).toBe('Use at most 60 characters.');
  expect(listToasts()).toEqual([]);
});

test('a field error focuses its field', async () => {
  const { result, server, submitPattern } = await renderMutation();
  const input = { focus: jest.fn() };
  act(() => result.current.form.register('name').ref(input));
  const fieldErrors = [{ field: 'name', rule: 'required' }];
  server.failNext('createPattern', { status: 422, code: 'validation_failed', fieldErrors });

  await submitPattern({ form: result.current.form });

  expect(input.focus).toHaveBeenCalledTimes(1);
});

test('a server error refetches the list, which may hold the record', async () => {
  const { server, submitPattern } = await renderMutation();
  server.failNext('createPattern', SERVER_ERROR);

  await submitPattern();

  expect(server.getRequests('listPatterns')).toHaveLength(2);
});

test('an error for a field that the form lacks is shown in a toast', async () => {
  const { result, server, submitPattern, listToasts } = await renderMutation();
  const fieldErrors = [{ field: 'id', rule: 'uuid' }];
  server.failNext('createPattern', { status: 422, code: 'validation_failed', fieldErrors });

  await submitPattern({ form: result.current.form });

  expect(listToasts()).toHaveLength(1);
});

test('a refusal without field errors is shown at errorField', async () => {
  const { result, server, submitPattern, getFieldError } = await renderMutation();
  const limit = { name: 'patterns', maximum: 50 };
  server.failNext('createPattern', { status: 422, code: 'limit_exceeded', limit });

  await submitPattern({ form: result.current.form, errorField: 'name' });

  expect(getFieldError('name')).toBe('A team can have up to 50 patterns.');
});

test('a 429 says when to try again and offers no Retry', async () => {
  const { server, submitPattern, listToasts } = await renderMutation();
  server.failNext('createPattern', { status: 429, code: 'rate_limited', retryAfterSeconds: 30 });

  await submitPattern();

  expect(listToasts()).toEqual([{ message: expect.stringContaining('in 30 seconds') }]);
});

test('a handler for an error code replaces the toast', async () => {
  const { server, submitPattern, listToasts } = await renderMutation();
  const handleQuotaExceeded = jest.fn();
  server.failNext('createPattern', { status: 402, code: 'quota_exceeded' });

  await submitPattern({ errorHandlers: { quota_exceeded: handleQuotaExceeded } });

  expect(handleQuotaExceeded).toHaveBeenCalledTimes(1);
  expect(listToasts()).toEqual([]);
});
