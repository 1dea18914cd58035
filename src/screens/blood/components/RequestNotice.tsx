import { useTranslation } from 'react-i18next';
import { type RequestProps } from '../../../components/blood/RequestOverview';
import { useDonorCountLabel } from '../../../components/blood/useDonorCountLabel';
import { useIsIncompatible } from '../../../components/blood/useIsIncompatible';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { ProgressBar } from '../../../components/ProgressBar';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { DetailSection } from './DetailSection';

/** How a request ended, or the state of its responses. */
export function RequestNotice({ request }: RequestProps) {
  const { t } = useTranslation('blood');
  const isIncompatible = useIsIncompatible(request);
  const { status, isOwn } = request;
  const closedTitle =
    status === 'open' ? undefined : t(`closed.titles.${status}`);
  useAnnouncement(closedTitle);

  if (request.isRemoved) {
    return (
      <NoticeBanner
        tone="warning"
        title={t('closed.removedTitle')}
        message={t('closed.removedMessage')}
      />
    );
  }
  if (closedTitle) {
    return (
      <NoticeBanner
        tone={status === 'fulfilled' ? 'success' : 'neutral'}
        title={closedTitle}
        message={t(isOwn ? 'closed.creatorMessage' : 'closed.donorMessage')}
      />
    );
  }
  return (
    <>
      {request.hasResponded ? (
        <ResponseConfirmation request={request} />
      ) : (
        <DonorProgress request={request} />
      )}
      {isIncompatible && !isOwn && (
        <NoticeBanner tone="warning" message={t('detail.incompatible')} />
      )}
    </>
  );
}

function ResponseConfirmation({ request }: RequestProps) {
  const { t } = useTranslation('blood');
  useAnnouncement(t('detail.respondedTitle'));

  return (
    <NoticeBanner
      tone="success"
      title={t('detail.respondedTitle')}
      message={t('detail.respondedMessage', { count: request.responderCount })}
    />
  );
}

function DonorProgress({ request }: RequestProps) {
  const label = useDonorCountLabel(request);
  useAnnouncement(label);

  return (
    <DetailSection title={label}>
      <ProgressBar
        tone="danger"
        value={request.responderCount}
        max={request.units}
      />
    </DetailSection>
  );
}
