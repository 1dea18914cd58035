import type { PermissionService } from './permissions';

export interface CalendarEntry {
  title: string;
  /** ISO 8601 instants. */
  startAt: string;
  endAt: string;
  timeZone: string;
  location: string;
  notes: string;
  /** Minutes before `startAt`. */
  reminderMinutes: number[];
}

/** Every method but the permission's requires the permission. */
export interface CalendarService extends PermissionService {
  /** Returns the new entry's id. Rejects if the device has no writable calendar. */
  createEntry(entry: CalendarEntry): Promise<string>;
  /** Returns false, and changes nothing, if the user has deleted the entry. */
  updateEntry(entryId: string, entry: CalendarEntry): Promise<boolean>;
  removeEntry(entryId: string): Promise<void>;
}
