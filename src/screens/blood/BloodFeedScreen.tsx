import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ApplicationsIllustration } from '../../components/illustrations/ApplicationsIllustration';
import { TabHeader } from '../../components/TabHeader';
import { TabScreenLayout } from '../../components/TabScreenLayout';

export function BloodFeedScreen() {
  const { t } = useTranslation('shell');

  return (
    <TabScreenLayout tone="danger" isScrollable>
      <TabHeader title={t('tabs.Blood')} />
      <EmptyState
        illustration={<ApplicationsIllustration />}
        title={t('blood.emptyTitle')}
        message={t('blood.emptyMessage')}
      />
    </TabScreenLayout>
  );
}
