const KEY_PREFIX = 'damla.draft.';

export interface DraftStorage<Draft> {
  read: () => Draft | null;
  /** Returns false if the browser's storage is full. */
  write: (draft: Draft) => boolean;
  remove: () => void;
}

/** Unsaved work on one item. It outlives a reload and an expired session, but not a sign-out. */
export function createDraftStorage<Draft>(
  userId: string,
  itemId: string,
): DraftStorage<Draft> {
  const key = `${KEY_PREFIX}${userId}.${itemId}`;
  return {
    read: () => JSON.parse(localStorage.getItem(key) ?? 'null'),
    write(draft) {
      try {
        localStorage.setItem(key, JSON.stringify(draft));
        return true;
      } catch {
        return false;
      }
    },
    remove: () => localStorage.removeItem(key),
  };
}

function listDraftKeys(userId: string): string[] {
  return Object.keys(localStorage).filter(key =>
    key.startsWith(`${KEY_PREFIX}${userId}.`),
  );
}

export function hasLocalDrafts(userId: string): boolean {
  return listDraftKeys(userId).length > 0;
}

export function eraseLocalDrafts(userId: string): void {
  listDraftKeys(userId).forEach(key => localStorage.removeItem(key));
}
