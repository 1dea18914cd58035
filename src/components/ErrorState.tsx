import { isNotFoundError } from '@damla/common/api/queryState';
import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { ErrorIllustration } from './illustrations/ErrorIllustration';
import { NotFoundState } from './NotFoundState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** A 404 `error` is displayed as `NotFoundState`, since a retry cannot fix it. */
export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation('components');
  const getErrorMessage = useErrorMessage();
  const isNotFound = isNotFoundError(error);

  return isNotFound ? (
    <NotFoundState />
  ) : (
    <EmptyState
      illustration={<ErrorIllustration />}
      title={t('error.title')}
      message={getErrorMessage(error)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
