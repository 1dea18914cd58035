import { useMutation } from '@tanstack/react-query';
import type { AxiosResponse } from 'axios';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services';
import { showToast } from './showToast';

const BINARY_OPTIONS = { responseType: 'arraybuffer' } as const;

export interface FileDownload {
  fileName: string;
  /** Calls a generated SDK function with `options`, so that the request is authenticated like any other. */
  requestFile(options: typeof BINARY_OPTIONS): Promise<AxiosResponse>;
}

/** Download a file from the API and save it on the device. A failure is displayed as a toast. */
export function useFileDownload({ fileName, requestFile }: FileDownload) {
  const { t } = useTranslation('components');
  const { files } = useServices();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const { data, headers } = await requestFile(BINARY_OPTIONS);
      return files.saveFile({
        name: fileName,
        mimeType: String(headers['content-type']),
        content: data,
      });
    },
    onSuccess(destination) {
      if (destination === 'downloads') {
        showToast({ message: t('download.saved') });
      }
    },
  });

  return { downloadFile: () => mutate(), isDownloading: isPending };
}
