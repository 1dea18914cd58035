import { useMutation } from '@tanstack/react-query';
import { TRANSFER_TIMEOUT_MS } from '../api/httpClient';

export const DOWNLOAD_OPTIONS = {
  responseType: 'blob',
  timeout: TRANSFER_TIMEOUT_MS,
} as const;

export interface Download {
  fileName: string;
  /** Calls a generated SDK function with `options` spread into its argument. */
  sendRequest: (options: typeof DOWNLOAD_OPTIONS) => Promise<{ data: unknown }>;
}

async function downloadFile({
  fileName,
  sendRequest,
}: Download): Promise<void> {
  const { data } = await sendRequest(DOWNLOAD_OPTIONS);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(data as Blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A mutation that saves a response as a file. Unlike a link, it has a pending state and reports errors. */
export function useDownload() {
  return useMutation({ mutationFn: downloadFile });
}
