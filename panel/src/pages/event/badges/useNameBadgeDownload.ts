import { useLanguage } from '@damla/common/useLanguage';
import {
  type CheckinAttendee,
  downloadNameBadges,
} from '../../../api/generated';
import { useDownload } from '../../../files/useDownload';

export function useNameBadgeDownload(eventId: string) {
  const language = useLanguage();
  const { mutate, isPending } = useDownload();

  /** `onSuccess` is not called once the component has unmounted. */
  function saveFile(
    fileName: string,
    attendees: CheckinAttendee[],
    onSuccess?: () => void,
  ): void {
    const request = {
      path: { event_id: eventId },
      query: { language },
      body: { registrationIds: attendees.map(({ id }) => id) },
    };
    mutate(
      {
        fileName,
        sendRequest: options => downloadNameBadges({ ...options, ...request }),
      },
      { onSuccess },
    );
  }

  return { saveFile, isPending };
}
