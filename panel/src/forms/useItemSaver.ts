import { toApiError } from '@damla/common/api/ApiError';
import { useNewItemId } from './useNewItemId';

export interface ItemRequests {
  sendCreate: (id: string) => Promise<unknown>;
  sendUpdate: (id: string) => Promise<unknown>;
}

/** Return a function that updates the item with `storedId`, or creates one without it, and resolves to the id. */
export function useItemSaver(
  storedId?: string,
): (requests: ItemRequests) => Promise<string> {
  const newId = useNewItemId();

  return async ({ sendCreate, sendUpdate }) => {
    if (storedId) {
      await sendUpdate(storedId);
      return storedId;
    }
    try {
      await sendCreate(newId);
    } catch (error) {
      if (toApiError(error).code !== 'already_created') {
        throw error;
      }
      // The response to an earlier attempt was lost, and the user has changed a value since.
      await sendUpdate(newId);
    }
    return newId;
  };
}
