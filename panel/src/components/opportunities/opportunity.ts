import type {
  ManagedEventResponse,
  ManagedListingResponse,
} from '../../api/generated';

/** Also the path of its pages, its OpenAPI tag and its key in the `opportunities` namespace. */
export type OpportunityKind = 'listings' | 'events';

export type Opportunity = ManagedListingResponse | ManagedEventResponse;

export type OpportunityPhase =
  Opportunity['status'] | 'ended' | 'checkinOpen' | 'full';

export function isListing(
  opportunity: Opportunity,
): opportunity is ManagedListingResponse {
  return 'slots' in opportunity;
}

export function getKind(opportunity: Opportunity): OpportunityKind {
  return isListing(opportunity) ? 'listings' : 'events';
}

/** A listing's slots, or an event's seats. */
export function getOccupancy(opportunity: Opportunity): {
  takenCount: number;
  capacity: number;
} {
  return isListing(opportunity)
    ? { takenCount: opportunity.filled, capacity: opportunity.slots }
    : {
        takenCount: opportunity.capacity - opportunity.freeSeatCount,
        capacity: opportunity.capacity,
      };
}

/** The stored status, refined by the time and the occupancy. */
export function getPhase(
  opportunity: Opportunity,
  now = Date.now(),
): OpportunityPhase {
  if (opportunity.status === 'cancelled') {
    return 'cancelled';
  }
  if (Date.parse(opportunity.endAt) <= now) {
    return 'ended';
  }
  if (
    !isListing(opportunity) &&
    Date.parse(opportunity.checkinOpensAt) <= now
  ) {
    return 'checkinOpen';
  }
  const { takenCount, capacity } = getOccupancy(opportunity);
  return opportunity.status === 'open' && takenCount >= capacity
    ? 'full'
    : opportunity.status;
}

export function isOver(opportunity: Opportunity): boolean {
  return ['ended', 'cancelled'].includes(getPhase(opportunity));
}
