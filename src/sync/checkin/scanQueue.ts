import { invalidateTags } from '@damla/common/api/invalidation';
import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { checkIn } from '../../api/generated';
import { getEventQueryKey } from '../../api/generated/@tanstack/react-query.gen';
import { waitForSuccess } from '../../utils/waitForSuccess';
import { RESPONSE_TIMEOUT_MS, isCheckedIn } from './scanStatus';
import {
  createUploadQueue,
  getRefusalCode,
  type UploadQueue,
} from './uploadQueue';

const TAGS_CHANGED_BY_CHECKIN = [
  'events',
  'registrations',
  'applications',
  'certificates',
  'impact',
  'me',
];

const attendeeScanSchema = z.object({
  eventId: z.string(),
  payload: z.string(),
  method: z.enum(['qr', 'nfc']),
  /** Epoch milliseconds on the device's clock. */
  scanTime: z.number(),
  /** `pending`, `checked_in`, or the code of the server's refusal. */
  status: z.string(),
  awardedPoints: z.number().optional(),
});

type AttendeeScan = z.infer<typeof attendeeScanSchema>;
export type ScannedCode = Pick<AttendeeScan, 'eventId' | 'payload' | 'method'>;

/** `isAwaited` is set while `submitScan` waits. The schema drops it when a restart restores the scan. */
type QueuedScan = AttendeeScan & { isAwaited?: boolean };

/** The check-in codes that this user scanned. An answered scan stays until it is removed. */
export interface ScanQueue extends UploadQueue<QueuedScan> {
  /** Resolves with the result, or as `pending` when offline and after `RESPONSE_TIMEOUT_MS`. */
  submitScan(code: ScannedCode): Promise<AttendeeScan>;
  removeScan(payload: string): void;
}

async function sendScan(
  queryClient: QueryClient,
  scan: AttendeeScan,
): Promise<Partial<AttendeeScan>> {
  const { eventId, payload, method, scanTime } = scan;
  const scanAgeSeconds = Math.max(0, Date.now() - scanTime) / 1000;
  try {
    const { data } = await checkIn({
      body: { payload, method, scanAgeSeconds },
    });
    queryClient.setQueryData(
      getEventQueryKey({ path: { event_id: eventId } }),
      data.event,
    );
    return { status: 'checked_in', awardedPoints: data.awardedPoints };
  } catch (error) {
    return { status: getRefusalCode(error) };
  }
}

/** A success replaces the event's other scans, and a refusal matters only if none is left. */
function applyResult(
  scans: QueuedScan[],
  payload: string,
  result: Partial<AttendeeScan>,
): QueuedScan[] {
  const scan = scans.find(item => item.payload === payload);
  if (!scan) {
    return scans;
  }
  const eventScans = scans.filter(item => item.eventId === scan.eventId);
  const latestScan = eventScans[eventScans.length - 1];
  if (!isCheckedIn(result) && latestScan !== scan) {
    return scans.filter(item => item !== scan);
  }
  return [
    ...scans.filter(item => item.eventId !== scan.eventId),
    { ...latestScan, ...result },
  ];
}

export function createScanQueue(queryClient: QueryClient): ScanQueue {
  const queue = createUploadQueue<QueuedScan>({
    storageKey: 'attendeeScans',
    itemSchema: attendeeScanSchema,
    async uploadNext(store) {
      const scan = store
        .getState()
        .items.find(item => item.status === 'pending');
      if (!scan) {
        return false;
      }
      const result = await sendScan(queryClient, scan);
      store.setState(({ items }) => ({
        items: applyResult(items, scan.payload, result),
      }));
      if (isCheckedIn(result)) {
        invalidateTags(queryClient, TAGS_CHANGED_BY_CHECKIN);
      }
      return true;
    },
  });

  function replaceScan(payload: string, replacements: QueuedScan[]): void {
    queue.store.setState(({ items }) => ({
      items: [
        ...items.filter(item => item.payload !== payload),
        ...replacements,
      ],
    }));
  }

  return {
    ...queue,
    removeScan: payload => replaceScan(payload, []),
    async submitScan(code) {
      const newScan = {
        ...code,
        scanTime: Date.now(),
        status: 'pending',
        isAwaited: true,
      };
      replaceScan(code.payload, [newScan]);
      await waitForSuccess(queue.flush(), RESPONSE_TIMEOUT_MS);

      const scan = queue.store
        .getState()
        .items.find(item => item.payload === code.payload);
      // The scan is absent if the session has ended; storage keeps it for the next one.
      replaceScan(
        code.payload,
        scan?.status === 'pending' ? [{ ...scan, isAwaited: false }] : [],
      );
      return scan ?? newScan;
    },
  };
}
