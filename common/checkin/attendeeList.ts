import type { AttendeeList, CheckinAttendee } from '../generated';

/** Replace the attendees that `changedAttendees` contains, in place, and append the new ones. */
export function mergeAttendees(
  attendees: readonly CheckinAttendee[],
  changedAttendees: readonly CheckinAttendee[],
): CheckinAttendee[] {
  const attendeesById = new Map(
    [...attendees, ...changedAttendees].map(attendee => [
      attendee.id,
      attendee,
    ]),
  );
  return [...attendeesById.values()];
}

/** Update `previousList` with the changes since it was fetched, or fetch the whole list. */
export async function syncAttendeeList(
  previousList: AttendeeList | undefined,
  fetchList: (since?: string) => Promise<AttendeeList>,
): Promise<AttendeeList> {
  if (!previousList) {
    return fetchList();
  }
  const delta = await fetchList(previousList.syncedAt);
  const items = mergeAttendees(previousList.items, delta.items);
  // A deleted account leaves no row for the delta, so only the count reveals it.
  return items.length === delta.totalCount ? { ...delta, items } : fetchList();
}
