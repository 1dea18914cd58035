import {
  type ApplicationUpdate,
  type ManagedApplicationResponse,
  updateApplications,
} from '../../../api/generated';

export type Application = ManagedApplicationResponse;
export type Decision = ApplicationUpdate['status'];

export const MAX_BATCH_SIZE = 200;
export const DECISION_TAGS = ['applications', 'listings', 'certificates'];

interface Batch {
  listingId: string;
  applicationIds: string[];
}

export function getAvailableDecisions(
  { status, listing }: Application,
  now = Date.now(),
): Decision[] {
  if (listing.status === 'cancelled') {
    return [];
  }
  if (status === 'accepted') {
    return Date.parse(listing.startAt) <= now
      ? ['completed', 'rejected']
      : ['rejected'];
  }
  return status === 'pending' ? ['accepted', 'rejected'] : [];
}

/** One request decides up to `MAX_BATCH_SIZE` applications of one listing. */
export function splitIntoBatches(applications: Application[]): Batch[] {
  const batches: Batch[] = [];
  for (const { id, listingId } of applications) {
    const openBatch = batches.find(
      batch =>
        batch.listingId === listingId &&
        batch.applicationIds.length < MAX_BATCH_SIZE,
    );
    if (openBatch) {
      openBatch.applicationIds.push(id);
    } else {
      batches.push({ listingId, applicationIds: [id] });
    }
  }
  return batches;
}

export async function sendDecision(
  applications: Application[],
  status: Decision,
): Promise<void> {
  for (const { listingId, applicationIds } of splitIntoBatches(applications)) {
    await updateApplications({
      path: { listing_id: listingId },
      body: { applicationIds, status },
    });
  }
}
