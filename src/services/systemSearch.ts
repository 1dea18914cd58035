export interface SearchItem {
  title: string;
  description: string;
  url: string;
  /** In epoch milliseconds. */
  expiresAt: number;
}

export interface SystemSearchService {
  /** Android keeps only the first items, up to the launcher's shortcut limit. */
  replaceItems(items: SearchItem[]): Promise<void>;
}
