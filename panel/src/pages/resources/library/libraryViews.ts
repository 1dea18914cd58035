export const LIBRARY_VIEWS = ['figures', 'platform', 'documents'] as const;

export type LibraryView = (typeof LIBRARY_VIEWS)[number];
