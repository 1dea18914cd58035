import { isolateText } from '@damla/common/bidi';
import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { BadgeCelebration } from '../../../components/badges/BadgeCelebration';
import { isAwardWithheld } from '../../../components/events/eventState';
import { SharePhotoButton } from '../../../components/events/SharePhotoButton';
import { GroupedCard } from '../../../components/GroupedCard';
import { ListRow } from '../../../components/ListRow';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { SuccessLayout } from '../../../components/SuccessLayout';
import { useFormatters } from '../../../i18n/useFormatters';
import { AwardCard } from './AwardCard';
import type { ResultProps } from './resultProps';

export function CheckedInResult({ result, event, closeAction }: ResultProps) {
  const { t } = useTranslation('checkin');
  const { formatTimeOfDay } = useFormatters();
  const navigation = useNavigation();
  const isRepeatScan = result.status === 'already_checked_in';
  const checkedInAt = event?.registration?.checkedInAt;
  const certificateId = event?.certificateId;
  const isWithheld = event !== undefined && isAwardWithheld(event);
  const summary = checkedInAt
    ? t('result.summary', {
        title: isolateText(event.title),
        time: formatTimeOfDay(checkedInAt, event.timeZone),
      })
    : event?.title;

  return (
    <SuccessLayout
      title={t(isRepeatScan ? 'result.alreadyCheckedIn' : 'result.checkedIn')}
      message={summary}
      tone={isRepeatScan ? 'brand' : 'success'}
      footer={
        <>
          <ActionButton {...closeAction} />
          {event && <SharePhotoButton event={event} />}
        </>
      }
    >
      {isWithheld && <NoticeBanner message={t('result.awardWithheld')} />}
      {!isRepeatScan && !isWithheld && (
        <AwardCard points={result.awardedPoints ?? event?.points ?? 0} />
      )}
      {certificateId && (
        <GroupedCard>
          <ListRow
            icon={Award}
            tone="warning"
            title={t('result.certificateTitle')}
            subtitle={t('result.certificateMessage')}
            onPress={() =>
              navigation.navigate('CertificateDetail', { certificateId })
            }
          />
        </GroupedCard>
      )}
      <BadgeCelebration />
    </SuccessLayout>
  );
}
