import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

/** The id of the item that a form creates. A retry after a timeout repeats it, and so creates no duplicate. */
export function useNewItemId(): string {
  const [id] = useState(() => createUuid());
  return id;
}
