import {
  createEvent,
  createListing,
  deleteEventCover,
  deleteListingCover,
  type EventCreate,
  type EventUpdate,
  type ListingCreate,
  type ListingUpdate,
  updateEvent,
  updateListing,
  uploadEventCover,
  uploadListingCover,
} from '../../api/generated';
import type { UploadOptions } from '../../files/uploadOptions';
import type { OpportunityKind } from './opportunity';

/** The fields of both kinds. The server ignores those of the other kind. */
export type OpportunityBody = Omit<
  Required<ListingCreate> & EventCreate,
  'id'
> &
  ListingUpdate;

export interface OpportunityApi {
  sendCreate(
    organisationId: string,
    id: string,
    body: OpportunityBody,
  ): Promise<unknown>;
  sendUpdate(id: string, body: ListingUpdate & EventUpdate): Promise<unknown>;
  uploadCover(id: string, options: UploadOptions): Promise<unknown>;
  deleteCover(id: string): Promise<unknown>;
}

export const OPPORTUNITY_APIS: Record<OpportunityKind, OpportunityApi> = {
  listings: {
    sendCreate: (organisationId, id, body) =>
      createListing({
        path: { organisation_id: organisationId },
        body: { ...body, id },
      }),
    sendUpdate: (id, body) => updateListing({ path: { listing_id: id }, body }),
    uploadCover: (id, options) =>
      uploadListingCover({ ...options, path: { listing_id: id } }),
    deleteCover: id => deleteListingCover({ path: { listing_id: id } }),
  },
  events: {
    sendCreate: (organisationId, id, body) =>
      createEvent({
        path: { organisation_id: organisationId },
        body: { ...body, id },
      }),
    sendUpdate: (id, body) => updateEvent({ path: { event_id: id }, body }),
    uploadCover: (id, options) =>
      uploadEventCover({ ...options, path: { event_id: id } }),
    deleteCover: id => deleteEventCover({ path: { event_id: id } }),
  },
};
