import { toApiError } from '@damla/common/api/ApiError';
import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { OpenRequestLimitNotice } from './OpenRequestLimitNotice';

export function PublishingError({ error }: { error: unknown }) {
  const { t } = useTranslation('blood');
  const getErrorMessage = useErrorMessage();

  switch (toApiError(error).code) {
    // Without an answer, the request may have been published all the same.
    case 'timeout':
    case 'offline':
      return <NoticeBanner tone="danger" message={t('review.unconfirmed')} />;
    case 'open_request_limit_reached':
      return <OpenRequestLimitNotice tone="danger" />;
    default:
      return <NoticeBanner tone="danger" message={getErrorMessage(error)} />;
  }
}
