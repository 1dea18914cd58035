import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../../runtimeContext';
import {
  applyPendingScans,
  getPendingScans,
} from '../../../sync/checkin/ticketRules';

/** The event's stored list, kept up to date. `attendees` include the scans not yet uploaded. */
export function useAttendeeList(eventId: string) {
  const { attendeeLists, ticketScans } = useRuntime();
  const query = useQuery(attendeeLists.getQueryOptions(eventId));
  const { items: scans } = useStore(ticketScans.store);
  const listedAttendees = query.data?.items;

  // An offline query is paused, and would never read the storage itself.
  useEffect(() => {
    attendeeLists.restoreList(eventId);
  }, [attendeeLists, eventId]);

  const pendingScans = useMemo(
    () => getPendingScans(scans, eventId),
    [scans, eventId],
  );
  const attendees = useMemo(
    () => applyPendingScans(listedAttendees ?? [], pendingScans),
    [listedAttendees, pendingScans],
  );
  return { query, attendees, pendingScanCount: pendingScans.length };
}
