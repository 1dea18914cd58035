import { isolateText } from '@damla/common/bidi';
import { Ban, Download, ExternalLink } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import {
  type CertificateResponse,
  downloadIssuedCertificate,
  revokeCertificate,
} from '../../api/generated';
import { ActionMenu } from '../../components/ActionMenu';
import { createConfirmedAction } from '../../components/confirmDialog';
import { useDownload } from '../../files/useDownload';

export function CertificateMenu({
  certificate,
}: {
  certificate: CertificateResponse;
}) {
  const { t } = useTranslation('certificates');
  const download = useDownload();
  const { id, holderName, verifyCode, verifyUrl, revoked } = certificate;
  const path = { certificate_id: id };

  function downloadPdf(): void {
    download.mutate({
      fileName: `${holderName} ${verifyCode}.pdf`,
      sendRequest: options => downloadIssuedCertificate({ ...options, path }),
    });
  }

  const revokeAction = createConfirmedAction({
    icon: Ban,
    title: t('revoke.title', { name: isolateText(holderName) }),
    message: t('revoke.message'),
    confirmLabel: t('revoke.action'),
    isDestructive: true,
    sendRequest: () => revokeCertificate({ path }),
    invalidates: ['certificates'],
    successMessage: t('revoke.done'),
  });

  return (
    <ActionMenu
      itemName={holderName}
      isLoading={download.isPending}
      actions={[
        {
          label: t('download'),
          icon: Download,
          isHidden: revoked,
          onSelect: downloadPdf,
        },
        {
          label: t('openVerification'),
          icon: ExternalLink,
          onSelect: () => window.open(verifyUrl, '_blank', 'noopener'),
        },
        { ...revokeAction, isHidden: revoked },
      ]}
    />
  );
}
