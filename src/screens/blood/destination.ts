import { isolateText } from '@damla/common/bidi';
import type { BloodRequestSummary } from '../../api/generated';

/** The text that a maps app searches for. A request's coordinates are only its city's centre. */
export function formatDestination(request: BloodRequestSummary): string {
  return `${request.hospitalName}, ${request.address}, ${request.cityDetails.name}`;
}

/** For display. `cityName` is in the app's language, and `address` can be in another script. */
export function formatAddress(address: string, cityName: string): string {
  return `${isolateText(address)}, ${cityName}`;
}
