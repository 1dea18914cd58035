import {
  createCuratedGrant,
  createPrivateGrant,
  type GrantFields,
  updateCuratedGrant,
  updatePrivateGrant,
} from '../../../api/generated';
import type { ItemRequests } from '../../../forms/useItemSaver';

/** The requests for a private grant of `organisationId`, or for a curated one without it. */
export function getGrantRequests(
  body: GrantFields,
  organisationId?: string,
): ItemRequests {
  if (!organisationId) {
    return {
      sendCreate: id => createCuratedGrant({ body: { ...body, id } }),
      sendUpdate: id =>
        updateCuratedGrant({ path: { curated_grant_id: id }, body }),
    };
  }
  const path = { organisation_id: organisationId };
  return {
    sendCreate: id => createPrivateGrant({ path, body: { ...body, id } }),
    sendUpdate: id =>
      updatePrivateGrant({ path: { ...path, grant_id: id }, body }),
  };
}
