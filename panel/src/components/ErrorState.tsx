import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { Button } from '@mantine/core';
import { RotateCw, TrafficCone } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}) {
  const { t } = useTranslation('components');
  const getErrorMessage = useErrorMessage();

  return (
    <div role="alert">
      <EmptyState
        icon={TrafficCone}
        title={t('loadFailed')}
        message={getErrorMessage(error)}
        action={
          <Button leftSection={<RotateCw />} onClick={() => onRetry()}>
            {t('retry')}
          </Button>
        }
      />
    </div>
  );
}
