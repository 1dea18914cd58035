import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { EventResponse } from '../../api/generated';
import { useRuntime } from '../../runtimeContext';
import { isCorrectionPeriodOver } from '../../sync/checkin/scanStatus';
import { spacingScale } from '../../theme/spacingScale';
import { ContentCard } from '../ContentCard';
import { InfoRow } from '../InfoRow';
import { NoticeBanner } from '../NoticeBanner';
import { useAnnouncement } from '../useAnnouncement';
import { canRequestCheckin } from './canRequestCheckin';
import { RequestCheckinButton } from './RequestCheckinButton';

/** An unfinished check-in: queued, requested, or missed and still open to a request. */
export function CheckinNotice({ event }: { event: EventResponse }) {
  const { t } = useTranslation('checkin');
  const isQueued = useStore(useRuntime().scanQueue.store, ({ items }) =>
    items.some(scan => scan.eventId === event.id && scan.status === 'pending'),
  );

  const requestNotice =
    event.registration?.checkinRequestedAt && !isCorrectionPeriodOver(event)
      ? t('waiting.requested.title')
      : undefined;

  useAnnouncement(requestNotice);

  if (event.registration?.checkedInAt) {
    return null;
  }
  if (isQueued) {
    return (
      <NoticeBanner
        tone="warning"
        icon={CloudUpload}
        title={t('waiting.pending.title')}
        message={t('waiting.pending.message')}
      />
    );
  }
  if (requestNotice) {
    return (
      <NoticeBanner
        tone="warning"
        icon={Hourglass}
        title={requestNotice}
        message={t('waiting.requested.message')}
      />
    );
  }
  if (Date.now() > Date.parse(event.endAt) && canRequestCheckin(event)) {
    return (
      <ContentCard style={styles.card}>
        <InfoRow
          title={t('request.missedTitle')}
          subtitle={t('request.missedMessage')}
        />
        <RequestCheckinButton event={event} variant="tinted" size="small" />
      </ContentCard>
    );
  }
  return null;
}

const styles = StyleSheet.create({ card: { gap: spacingScale.md } });
