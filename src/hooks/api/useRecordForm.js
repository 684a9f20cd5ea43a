import { hashKey } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { showErrorToast } from '../../services/errorToast';
import { hideToast } from '../../services/toast';
import { buildUpdate, mergeChanges } from '../../utils/recordChanges';
import { useStableCallback } from '../ui/useStableCallback';

// Longer than a double tap, whose second Save would overwrite a conflict before it is seen.
const CONFLICT_COOLDOWN_MS = 700;

/**
 * The form of a record that two people can edit. `saveRecord(mutateOptions)` sends the changed
 * fields, with their previous values as `expected`. Another person's changes are merged into the
 * form. Where both changed one value, the input is kept, its field gets a `stale` error that holds
 * the `remoteValue`, and the next `saveRecord` overwrites that value.
 *
 * @param {object} options Any other property is passed to `useForm`.
 * @param {object} [options.record] The latest stored record. Without one the form creates a record.
 * @param {object} [options.defaultValues] The form values of a new record.
 * @param {(record: object) => object} options.toValues Returns the form values of a record.
 * @param {(values: object) => object} [options.toFields] Returns the API's fields for form values.
 * @param {object} [options.createMutation] Takes `mutate(fields)`.
 * @param {object} options.updateMutation Takes `mutate({ id, ...changedFields, expected })`. A record
 *   that maps several ids to their values has no `id`.
 */
export function useRecordForm({
  record,
  defaultValues,
  toValues,
  toFields = (values) => values,
  createMutation,
  updateMutation,
  ...formOptions
}) {
  // Changes are measured from this version. It outlives a `record` that someone deletes.
  const baseRecord = useRef(record);
  const form = useForm({
    ...formOptions,
    defaultValues: record ? toValues(record) : defaultValues,
  });
  const [isCoolingDown, setIsCoolingDown] = useState(false);

  useEffect(() => {
    if (!isCoolingDown) return undefined;
    const timeoutId = setTimeout(() => setIsCoolingDown(false), CONFLICT_COOLDOWN_MS);
    return () => clearTimeout(timeoutId);
  }, [isCoolingDown]);

  function mergeRecord(remoteRecord) {
    return mergeChanges({
      base: toValues(baseRecord.current),
      local: form.getValues(),
      remote: toValues(remoteRecord),
    });
  }

  function rebaseForm(remoteRecord, mergedValues) {
    baseRecord.current = remoteRecord;
    const keptState = { keepErrors: true, keepIsSubmitted: true };
    form.reset(toValues(remoteRecord), keptState);
    form.reset(mergedValues, { ...keptState, keepDefaultValues: true });
  }

  // A conflict is left for the save to report, so that it cannot be overwritten unseen.
  const handleRecordChange = useStableCallback(() => {
    if (!record || !baseRecord.current || record === baseRecord.current) return;
    const { merged, conflicts } = mergeRecord(record);
    if (conflicts.length === 0) rebaseForm(record, merged);
  });
  const recordKey = record && hashKey([toValues(record)]);
  useEffect(handleRecordChange, [handleRecordChange, recordKey]);

  function handleStaleRecord(error, options) {
    const { merged, conflicts } = mergeRecord(error.current);
    rebaseForm(error.current, merged);
    if (conflicts.length === 0) {
      sendValues(merged, options);
      return;
    }
    for (const { path, remoteValue } of conflicts) {
      form.setError(path, { type: 'stale', remoteValue });
    }
    setIsCoolingDown(true);
    // The marked field can be scrolled out of view.
    showErrorToast(error);
  }

  function sendValues(values, options) {
    const fields = toFields(values);
    if (!baseRecord.current) return createMutation.mutate(fields, { form, ...options });

    const update = buildUpdate(baseRecord.current, fields);
    if (!update) return options.onSuccess?.(baseRecord.current);
    const errorHandlers = {
      stale_record: (error) => handleStaleRecord(error, options),
      ...options.errorHandlers,
    };
    const { id } = baseRecord.current;
    const variables = id ? { id, ...update } : update;
    return updateMutation.mutate(variables, { form, ...options, errorHandlers });
  }

  /** @param {import('./useApiMutation').MutateOptions} options */
  async function saveRecord(options = {}) {
    if (isCoolingDown) return;
    hideToast();
    // Validation alone would keep the `stale` error of a value that has no mounted field.
    form.clearErrors();
    await form.handleSubmit((values) => void sendValues(values, options))();
  }

  const isSaving = updateMutation.isPending || Boolean(createMutation?.isPending);
  return { form, isSaving, saveRecord };
}
