import { toApiError } from '@damla/common/api/ApiError';
import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '../../../components/NoticeBanner';

export function EditingError({ error }: { error: unknown }) {
  const { t } = useTranslation('blood');
  const getErrorMessage = useErrorMessage();
  // The general text suggests a short wait, but the edit limit has a 24-hour window.
  const message =
    toApiError(error).code === 'rate_limited'
      ? t('edit.limitReached')
      : getErrorMessage(error);

  return <NoticeBanner tone="danger" message={message} />;
}
