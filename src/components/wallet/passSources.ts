import {
  downloadAppleTicket,
  type DownloadAppleTicketData,
  downloadAppleVolunteerCard,
  type DownloadAppleVolunteerCardData,
  getGoogleTicket,
  getGoogleVolunteerCard,
  type GooglePassResponse,
} from '../../api/generated';
import { client } from '../../api/generated/client.gen';
import type { FileDownload } from '../useFileDownload';

/** The requests for one pass. The inherited download is its .pkpass file. */
export interface PassSource extends FileDownload {
  buildAppleUrl(baseURL: string): string;
  requestGooglePass(): Promise<{ data: GooglePassResponse }>;
}

export function createTicketSource(registrationId: string): PassSource {
  const path = { registration_id: registrationId };
  return {
    fileName: 'damla-ticket.pkpass',
    requestFile: options => downloadAppleTicket({ ...options, path }),
    buildAppleUrl: baseURL =>
      client.buildUrl<DownloadAppleTicketData>({
        baseURL,
        url: '/wallet/apple/tickets/{registration_id}',
        path,
      }),
    requestGooglePass: () => getGoogleTicket({ path }),
  };
}

export const volunteerCardSource: PassSource = {
  fileName: 'damla-volunteer-card.pkpass',
  requestFile: options => downloadAppleVolunteerCard(options),
  buildAppleUrl: baseURL =>
    client.buildUrl<DownloadAppleVolunteerCardData>({
      baseURL,
      url: '/wallet/apple/volunteer-card',
    }),
  requestGooglePass: () => getGoogleVolunteerCard(),
};
