import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import type { CertificateResponse } from '../../../api/generated';
import { ActionButton } from '../../../components/ActionButton';
import { useServices } from '../../../services';

export function ShareCertificateButton({
  certificate,
}: {
  certificate: CertificateResponse;
}) {
  const { t } = useTranslation('certificates');
  const { sharing } = useServices();

  function shareCertificate() {
    return sharing.share({
      title: t('detail.heading'),
      message: t('detail.shareMessage', {
        title: certificate.title,
        issuer: certificate.issuerName,
      }),
      url: certificate.verifyUrl,
    });
  }

  return (
    <ActionButton
      icon={Share2}
      label={t('detail.share')}
      onPress={shareCertificate}
    />
  );
}
