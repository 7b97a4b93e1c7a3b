import { useRef } from 'react';

import { useServices } from '../context/ServicesContext';

/**
 * Returns `sendWithId(body, send)`, which adds the client-made `id` that makes a create
 * idempotent. A retry of the same `body` reuses the id. A changed `body` gets a new one, because
 * the server would otherwise answer with a record that holds the earlier values.
 */
export function useRequestId() {
  const { createId } = useServices();
  const unconfirmedRequest = useRef(null);

  return async function sendWithId(body, send) {
    const serializedBody = JSON.stringify(body);
    if (unconfirmedRequest.current?.serializedBody !== serializedBody) {
      unconfirmedRequest.current = { serializedBody, id: createId() };
    }
    const response = await send({ ...body, id: unconfirmedRequest.current.id });
    unconfirmedRequest.current = null;
    return response.data;
  };
}
