import { useRef } from 'react';

import { useApiMutation } from './useApiMutation';

/**
 * A create for an editor screen, whose form stands for one record. When a response is lost and the user
 * edits the form before saving again, the record that may exist is updated rather than duplicated.
 *
 * @param {object} definition Any other property is passed to `useApiMutation`.
 * @param {(context: object, body: object) => Promise<object>} definition.create
 * @param {(context: object, id: string, body: object) => Promise<object>} definition.update
 */
export function useCreateMutation({ create, update, ...definition }) {
  const unconfirmedId = useRef(null);

  async function request(context, body) {
    const clientId = context.getClientId();
    if (!context.isFromForm) return create(context, { id: clientId, ...body });

    const id = (unconfirmedId.current ??= clientId);
    const created = await create(context, { id, ...body });
    // For a repeated id the server returns the record with its first values.
    const record = id === clientId ? created : await update(context, id, body);
    unconfirmedId.current = null;
    return record;
  }

  return useApiMutation({ ...definition, request });
}
