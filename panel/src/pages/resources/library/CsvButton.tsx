import { Button } from '@mantine/core';
import { Download as DownloadIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { type Download, useDownload } from '../../../files/useDownload';

export function CsvButton(download: Download) {
  const { t } = useTranslation('library');
  const { mutate: startDownload, isPending } = useDownload();

  return (
    <Button
      variant="default"
      leftSection={<DownloadIcon />}
      loading={isPending}
      onClick={() => startDownload(download)}
    >
      {t('downloadCsv')}
    </Button>
  );
}
