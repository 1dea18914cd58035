import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { CertificatesIllustration } from '../../../components/illustrations/CertificatesIllustration';
import { useOpenTab } from '../../../components/useOpenTab';

export function CertificatesEmptyState() {
  const { t } = useTranslation('certificates');
  const openTab = useOpenTab();

  return (
    <EmptyState
      illustration={<CertificatesIllustration />}
      title={t('list.emptyTitle')}
      message={t('list.emptyDescription')}
      action={{
        label: t('list.emptyAction'),
        onPress: () => openTab('Discover'),
      }}
    />
  );
}
