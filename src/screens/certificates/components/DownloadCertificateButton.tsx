import { useLanguage } from '@damla/common/useLanguage';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  type CertificateResponse,
  downloadCertificate,
} from '../../../api/generated';
import { BusyIndicator } from '../../../components/BusyIndicator';
import { IconButton } from '../../../components/IconButton';
import { useFileDownload } from '../../../components/useFileDownload';
import { spacingScale } from '../../../theme/spacingScale';

export function DownloadCertificateButton({
  certificate,
}: {
  certificate: CertificateResponse;
}) {
  const { t } = useTranslation(['certificates', 'components']);
  const language = useLanguage();
  const { downloadFile, isDownloading } = useFileDownload({
    fileName: `damla-certificate-${certificate.verifyCode}.pdf`,
    requestFile: options =>
      downloadCertificate({
        ...options,
        path: { certificate_id: certificate.id },
        query: { language },
      }),
  });

  return isDownloading ? (
    <BusyIndicator
      label={t('components:download.preparing')}

      style={styles.spinner}
    />
  ) : (
    <IconButton
      icon={Download}
      label={t('detail.download')}
      onPress={downloadFile}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacingScale.md },
});
