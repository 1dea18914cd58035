import { useQuery } from '@tanstack/react-query';
import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import { AlertScope } from '../../api/generated';
import { getAlertPreferencesOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useCurrentUser } from '../../auth/useCurrentUser';
import { NoticeBanner } from '../../components/NoticeBanner';
import { NotificationsDeniedBanner } from '../../components/notifications/NotificationsDeniedBanner';
import { QueryContent } from '../../components/QueryContent';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonRow } from '../../components/SkeletonRow';
import type { ScreenProps } from '../../routes';
import { AlertPauseCard } from './components/AlertPauseCard';
import { AlertScopeOptions } from './components/AlertScopeOptions';
import { ClosedAppOptions } from './components/ClosedAppOptions';

export function AlertPreferencesScreen({
  navigation,
}: ScreenProps<'AlertPreferences'>) {
  const { t } = useTranslation('inbox');
  const { bloodType } = useCurrentUser();
  const preferencesQuery = useQuery(getAlertPreferencesOptions());

  return (
    <ScreenLayout
      title={t('preferences.title')}
      isScrollable
      onRefresh={preferencesQuery.refetch}
    >
      <NotificationsDeniedBanner />
      {bloodType === 'unknown' && (
        <NoticeBanner
          icon={Droplet}
          title={t('preferences.unknownTypeTitle')}
          message={t('preferences.unknownTypeMessage')}
          action={{
            label: t('preferences.addType'),
            onPress: () => navigation.navigate('BloodTypeForm'),
          }}
        />
      )}
      <QueryContent
        query={preferencesQuery}
        skeleton={Object.values(AlertScope).map(scope => (
          <SkeletonRow key={scope} />
        ))}
      >
        {({ pausedUntil }) => (
          <>
            <SectionHeader title={t('preferences.bloodCalls')} />
            <AlertScopeOptions />
            <SectionHeader title={t('preferences.afterDonating')} />
            <AlertPauseCard pausedUntil={pausedUntil} />
            <SectionHeader title={t('preferences.whenClosed')} />
            <ClosedAppOptions />
          </>
        )}
      </QueryContent>
    </ScreenLayout>
  );
}
