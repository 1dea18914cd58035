import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { BusyIndicator } from './BusyIndicator';
import type { InfoRowProps } from './InfoRow';
import { ListRow } from './ListRow';
import { ThemedIcon } from './ThemedIcon';
import { type FileDownload, useFileDownload } from './useFileDownload';

type DownloadRowProps = FileDownload &
  Pick<InfoRowProps, 'icon' | 'title' | 'subtitle'>;

/** A `ListRow` that downloads a file. */
export function DownloadRow({
  fileName,
  requestFile,
  ...rowProps
}: DownloadRowProps) {
  const { t } = useTranslation('components');
  const { downloadFile, isDownloading } = useFileDownload({
    fileName,
    requestFile,
  });

  return (
    <ListRow
      {...rowProps}
      requiresNetwork
      disabledReason={isDownloading ? t('download.preparing') : undefined}
      trailing={
        isDownloading ? (
          <BusyIndicator />
        ) : (
          <ThemedIcon icon={Download} color="caption" />
        )
      }
      onPress={downloadFile}
    />
  );
}
