import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { SearchIllustration } from '../../components/illustrations/SearchIllustration';
import { TabHeader } from '../../components/TabHeader';
import { TabScreenLayout } from '../../components/TabScreenLayout';

export function EventsScreen() {
  const { t } = useTranslation('shell');

  return (
    <TabScreenLayout isScrollable>
      <TabHeader title={t('tabs.Events')} />
      <EmptyState
        illustration={<SearchIllustration />}
        title={t('events.emptyTitle')}
        message={t('events.emptyMessage')}
      />
    </TabScreenLayout>
  );
}
