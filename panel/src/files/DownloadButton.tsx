import { Button } from '@mantine/core';
import { Download as DownloadIcon } from 'lucide-react';
import { type Download, useDownload } from './useDownload';

export function DownloadButton({
  label,
  ...download
}: Download & { label: string }) {
  const { mutate: startDownload, isPending } = useDownload();

  return (
    <Button
      variant="default"
      leftSection={<DownloadIcon />}
      loading={isPending}
      onClick={() => startDownload(download)}
    >
      {label}
    </Button>
  );
}
