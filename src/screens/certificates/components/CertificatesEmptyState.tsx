import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { CertificatesIllustration } from '../../../components/illustrations/CertificatesIllustration';

export function CertificatesEmptyState() {
  const { t } = useTranslation('certificates');
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration={<CertificatesIllustration />}
      title={t('list.emptyTitle')}
      message={t('list.emptyDescription')}
      action={{
        label: t('list.emptyAction'),
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true }),
      }}
    />
  );
}
