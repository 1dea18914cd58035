import { useIsOnline } from '@damla/common/api/useIsOnline';
import ScanLine from 'lucide-react-native/icons/scan-line';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ContentCard } from '../../components/ContentCard';
import { NoticeBanner } from '../../components/NoticeBanner';
import { ScreenLayout } from '../../components/ScreenLayout';
import type { ScreenProps } from '../../routes';
import { RotatingCode } from './components/RotatingCode';
import { ScanProgress } from './components/ScanProgress';
import { useAttendeeList } from './hooks/useAttendeeList';
import { useWakeLock } from './hooks/useWakeLock';

export function CheckinCodeScreen({
  route,
  navigation,
}: ScreenProps<'CheckinCode'>) {
  const { eventId } = route.params;
  const { t } = useTranslation('staff');
  const isOnline = useIsOnline();
  const { query, attendees, pendingScanCount } = useAttendeeList(eventId);
  useWakeLock();

  return (
    <ScreenLayout
      title={query.data?.event.title ?? t('code.title')}
      isScrollable
      footer={
        !isOnline && (
          <ActionButton
            label={t('code.scanInstead')}
            icon={ScanLine}
            onPress={() => navigation.replace('TicketScanner', { eventId })}
          />
        )
      }
    >
      <RotatingCode eventId={eventId} />
      {!isOnline && (
        <NoticeBanner
          tone="warning"
          icon={WifiOff}
          title={t('code.offlineTitle')}
          message={t('code.offlineMessage')}
        />
      )}
      {query.data && (
        <ContentCard>
          <ScanProgress
            attendees={attendees}
            pendingScanCount={pendingScanCount}
          />
        </ContentCard>
      )}
    </ScreenLayout>
  );
}
