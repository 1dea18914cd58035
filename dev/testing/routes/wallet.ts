import type * as Api from '../../../src/api/generated';
import type { InMemoryServer } from '../inMemoryServer';

export const TICKET_JWT = 'header.ticket.signature';
export const VOLUNTEER_CARD_JWT = 'header.card.signature';

export function addWalletRoutes(server: InMemoryServer): void {
  server.on<Api.DownloadAppleTicketData>(
    'GET',
    '/wallet/apple/tickets/{registration_id}',
    () => 'ticket archive',
  );
  server.on<Api.DownloadAppleVolunteerCardData>(
    'GET',
    '/wallet/apple/volunteer-card',
    () => 'card archive',
  );
  server.on<Api.GetGoogleTicketData, Api.GooglePassResponse>(
    'GET',
    '/wallet/google/tickets/{registration_id}',
    () => ({ jwt: TICKET_JWT }),
  );
  server.on<Api.GetGoogleVolunteerCardData, Api.GooglePassResponse>(
    'GET',
    '/wallet/google/volunteer-card',
    () => ({ jwt: VOLUNTEER_CARD_JWT }),
  );
}
