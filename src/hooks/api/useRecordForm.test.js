import { act } from '@testing-library/react-native';

import { buildPattern } from '../../../dev/testing/builders';
import { advanceTime, renderDataHook, settleApp } from '../../../dev/testing/createTestServices';
import { spyOnToasts } from '../../../dev/testing/spyOnToasts';
import { useUpdatePattern } from '../setup/patterns';
import { useRecordForm } from './useRecordForm';

const PATTERN = buildPattern({ name: 'Rotation', anchorDate: '2027-03-01' });

function usePatternForm({ record } = { record: PATTERN }) {
  const { form, saveRecord } = useRecordForm({
    record,
    toValues: ({ name, anchorDate }) => ({ name, anchorDate }),
    updateMutation: useUpdatePattern(),
  });
  return { form, saveRecord, isDirty: form.formState.isDirty };
}

async function renderForm() {
  const toasts = spyOnToasts();
  const { result, server, rerender } = await renderDataHook(usePatternForm, {
    patterns: [{ ...PATTERN }],
  });
  const onSuccess = jest.fn();
  return {
    ...toasts,
    result,
    server,
    onSuccess,
    storedPattern: server.data.patterns[0],
    enterName: (name) => act(() => result.current.form.setValue('name', name)),
    receiveRecord: (record) => rerender({ record }),
    async saveForm() {
      await act(() => result.current.saveRecord({ onSuccess }));
      await settleApp();
    },
  };
}

test('sends only the changed field, with the value that the form opened with', async () => {
  const { server, enterName, saveForm } = await renderForm();
  enterName('Nights');

  await saveForm();

  const [{ body }] = server.getRequests('updatePattern');
  expect(body).toEqual({ name: 'Nights', expected: { name: 'Rotation' } });
});

test('an unchanged form succeeds without a request', async () => {
  const { server, onSuccess, saveForm } = await renderForm();

  await saveForm();

  expect(server.getRequests('updatePattern')).toEqual([]);
  expect(onSuccess).toHaveBeenCalledTimes(1);
});

test('a conflict keeps the input and gives the field the other value', async () => {
  const { result, storedPattern, onSuccess, enterName, saveForm } = await renderForm();
  enterName('Nights');
  storedPattern.name = 'Days';

  await saveForm();

  const { form } = result.current;
  expect(form.getValues('name')).toBe('Nights');
  expect(form.getFieldState('name').error).toMatchObject({ type: 'stale', remoteValue: 'Days' });
  expect(storedPattern.name).toBe('Days');
  expect(onSuccess).not.toHaveBeenCalled();
});

test('the save after a conflict overwrites only the conflicting field', async () => {
  const { storedPattern, enterName, saveForm } = await renderForm();
  enterName('Nights');
  Object.assign(storedPattern, { name: 'Days', anchorDate: '2027-03-08' });
  await saveForm();
  await advanceTime(1000);

  await saveForm();

  expect(storedPattern).toMatchObject({ name: 'Nights', anchorDate: '2027-03-08' });
});

test('a double tap on Save does not overwrite a conflict', async () => {
  const { storedPattern, enterName, saveForm } = await renderForm();
  enterName('Nights');
  storedPattern.name = 'Days';

  await saveForm();
  await saveForm();

  expect(storedPattern.name).toBe('Days');
});

test('a refetch updates the fields that were not edited', async () => {
  const { result, enterName, receiveRecord } = await renderForm();
  enterName('Nights');

  receiveRecord({ ...PATTERN, anchorDate: '2027-03-08' });

  expect(result.current.form.getValues()).toEqual({ name: 'Nights', anchorDate: '2027-03-08' });
  expect(result.current.isDirty).toBe(true);
});

test('a refetch leaves an unedited form without changes', async () => {
  const { result, receiveRecord } = await renderForm();

  receiveRecord({ ...PATTERN, name: 'Days' });

  expect(result.current.isDirty).toBe(false);
});

test('a refetch does not hide a conflict from the save', async () => {
  const { storedPattern, enterName, receiveRecord, saveForm } = await renderForm();
  enterName('Nights');
  storedPattern.name = 'Days';
  receiveRecord({ ...storedPattern });

  await saveForm();

  expect(storedPattern.name).toBe('Days');
});

test('saving a record that someone deleted says so', async () => {
  const { server, enterName, receiveRecord, saveForm, listToasts } = await renderForm();
  enterName('Nights');
  server.data.patterns = [];
  receiveRecord(undefined);

  await saveForm();

  expect(listToasts()).toEqual([{ message: expect.stringContaining('deleted') }]);
});
