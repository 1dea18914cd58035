import { toApiError } from '@damla/common/api/ApiError';
import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getAuthHeaders } from '../../api/httpClient';
import { useRuntime } from '../../runtimeContext';
import type { AddPassOutcome } from '../../services';
import { showToast } from '../showToast';
import { useFileDownload } from '../useFileDownload';
import type { PassSource } from './passSources';
import { usePassDestination } from './usePassDestination';

/** Save the pass of `source` to its destination, and display the result as a toast. */
export function useSavePass(source: PassSource) {
  const { t } = useTranslation('wallet');
  const { auth, services } = useRuntime();
  const getErrorMessage = useErrorMessage();
  const destination = usePassDestination();
  const { downloadFile, isDownloading } = useFileDownload(source);

  function addApplePass(): Promise<AddPassOutcome> {
    const { session } = auth.store.getState();
    return services.wallet.addApplePass(
      source.buildAppleUrl(services.config.apiUrl),
      session ? getAuthHeaders(session.sessionToken) : {},
    );
  }

  async function addGooglePass(): Promise<AddPassOutcome> {
    const { data } = await source.requestGooglePass();
    return services.wallet.addGooglePass(data.jwt);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: destination === 'apple' ? addApplePass : addGooglePass,
    meta: { isErrorHandled: true },
    onSuccess(outcome) {
      if (outcome !== 'cancelled') {
        showToast({ tone: 'success', message: t(outcome) });
      }
    },
    onError(error) {
      const isKnownError = toApiError(error).code !== 'unknown';
      const message = isKnownError ? getErrorMessage(error) : t('failed');
      showToast({ tone: 'danger', message });
    },
  });

  return {
    destination,
    savePass: destination === 'file' ? downloadFile : () => mutate(),
    isSaving: isPending || isDownloading,
  };
}
