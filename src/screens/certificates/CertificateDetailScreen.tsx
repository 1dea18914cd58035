import { getAvailableData } from '@damla/common/api/queryState';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { CertificateResponse } from '../../api/generated';
import { getCertificateOptions } from '../../api/generated/@tanstack/react-query.gen';
import { NoticeBanner } from '../../components/NoticeBanner';
import { QueryContent } from '../../components/QueryContent';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useCachedListItem } from '../../components/useCachedListItem';
import type { ScreenProps } from '../../routes';
import { CertificateCard } from './components/CertificateCard';
import { CertificateLinkActions } from './components/CertificateLinkActions';
import { CertificateSkeleton } from './components/CertificateSkeleton';
import { DownloadCertificateButton } from './components/DownloadCertificateButton';
import { ShareCertificateButton } from './components/ShareCertificateButton';

export function CertificateDetailScreen({
  route,
}: ScreenProps<'CertificateDetail'>) {
  const { t } = useTranslation('certificates');
  const { certificateId } = route.params;
  const detailQuery = useQuery(
    getCertificateOptions({ path: { certificate_id: certificateId } }),
  );
  const listCopy = useCachedListItem<CertificateResponse>(
    'listCertificates',
    certificateId,
  );
  const certificateQuery = detailQuery.data
    ? detailQuery
    : { ...detailQuery, ...listCopy };
  const loadedCertificate = getAvailableData(certificateQuery);
  const isShareable = loadedCertificate && !loadedCertificate.revoked;

  return (
    <ScreenLayout
      isScrollable
      title={t('detail.title')}
      onRefresh={certificateQuery.refetch}
      actions={
        isShareable && (
          <DownloadCertificateButton certificate={loadedCertificate} />
        )
      }
      footer={
        isShareable && (
          <ShareCertificateButton certificate={loadedCertificate} />
        )
      }
    >
      <QueryContent query={certificateQuery} skeleton={<CertificateSkeleton />}>
        {certificate => (
          <>
            {certificate.revoked && (
              <NoticeBanner
                tone="danger"
                title={t('detail.revokedTitle')}
                message={t('detail.revokedDescription', {
                  issuer: certificate.issuerName,
                })}
              />
            )}
            <CertificateCard certificate={certificate} />
            <CertificateLinkActions verifyUrl={certificate.verifyUrl} />
          </>
        )}
      </QueryContent>
    </ScreenLayout>
  );
}
