import type { BloodRequestSummary } from '../../api/generated';

/** The text that a maps app searches for. A request's coordinates are only its city's centre. */
export function formatDestination(request: BloodRequestSummary): string {
  return `${request.hospitalName}, ${request.address}, ${request.cityDetails.name}`;
}
