import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { announceMessage } from '../../../components/announceMessage';
import { NoticeBanner } from '../../../components/NoticeBanner';

export function SessionExpiredBanner() {
  const { t } = useTranslation('common');
  const message = t('errors.unauthenticated');

  // `useAnnouncement` would skip it: after a change of auth status, the screen mounts before it has focus.
  useEffect(() => announceMessage(message), [message]);

  return <NoticeBanner tone="warning" message={message} />;
}
