import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { SavedIllustration } from '../../components/illustrations/SavedIllustration';
import { TabHeader } from '../../components/TabHeader';
import { TabScreenLayout } from '../../components/TabScreenLayout';

export function GiveScreen() {
  const { t } = useTranslation('shell');

  return (
    <TabScreenLayout isScrollable>
      <TabHeader title={t('tabs.Give')} />
      <EmptyState
        illustration={<SavedIllustration />}
        title={t('give.emptyTitle')}
        message={t('give.emptyMessage')}
      />
    </TabScreenLayout>
  );
}
