import { useLanguage } from '@damla/common/useLanguage';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  type CertificateResponse,
  downloadCertificate,
} from '../../../api/generated';
import { IconButton } from '../../../components/IconButton';
import { useFileDownload } from '../../../components/useFileDownload';
import { spacingScale } from '../../../theme/spacingScale';
import { useTheme } from '../../../theme/useTheme';

export function DownloadCertificateButton({
  certificate,
}: {
  certificate: CertificateResponse;
}) {
  const { t } = useTranslation(['certificates', 'components']);
  const { foregroundColors } = useTheme();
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
    <ActivityIndicator
      aria-label={t('components:download.preparing')}
      color={foregroundColors.brand}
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
