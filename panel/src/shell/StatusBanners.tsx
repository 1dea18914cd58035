import { useIsOnline } from '@damla/common/api/useIsOnline';
import { Hourglass, WifiOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import type { ManagedOrganisationResponse } from '../api/generated';
import { NoticeBanner } from '../components/NoticeBanner';

export function StatusBanners({
  organisation,
}: {
  organisation?: ManagedOrganisationResponse;
}) {
  const { t } = useTranslation('shell');
  const isOnline = useIsOnline();
  const { organisationId } = useParams();
  const isUnverified =
    organisation?.verified === false && organisation.id === organisationId;

  return (
    <>
      {!isOnline && (
        <NoticeBanner tone="neutral" icon={WifiOff} title={t('offline.title')}>
          {t('offline.message')}
        </NoticeBanner>
      )}
      {isUnverified && (
        <NoticeBanner
          tone="warning"
          icon={Hourglass}
          title={t('unverified.title')}
        >
          {t('unverified.message')}
        </NoticeBanner>
      )}
    </>
  );
}
