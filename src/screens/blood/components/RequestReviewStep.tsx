import Clock from 'lucide-react-native/icons/clock';
import Hospital from 'lucide-react-native/icons/hospital';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { GroupedCard } from '../../../components/GroupedCard';
import { ListRow } from '../../../components/ListRow';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { SecondaryButton } from '../../../components/SecondaryButton';
import { ThemedText } from '../../../components/ThemedText';
import { useAndroidBackPress } from '../../../components/useAndroidBackPress';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useFormatters } from '../../../i18n/useFormatters';
import { formatAddress } from '../destination';
import { type RequestDraft, toRequestBody } from '../requestSchema';
import { FooterNotice } from './FooterNotice';
import { NoteSection } from './NoteSection';
import { PhoneRow } from './PhoneRow';
import { PublishingError } from './PublishingError';
import { RequestHeading } from './RequestHeading';

interface RequestReviewStepProps {
  draft: RequestDraft;
  error: unknown;
  isPublishing: boolean;
  onPublish: () => void;
  onEdit: () => void;
}

export function RequestReviewStep({
  draft,
  error,
  isPublishing,
  onPublish,
  onEdit,
}: RequestReviewStepProps) {
  const { t } = useTranslation('blood');
  const { formatDateTime, formatSpokenBloodType } = useFormatters();
  useAndroidBackPress(onEdit);
  useAnnouncement(t('review.title'));

  return (
    <ScreenLayout
      title={t('review.title')}
      background="card"
      isScrollable
      onBack={onEdit}
      footer={
        <>
          {error ? (
            <FooterNotice>
              <PublishingError error={error} />
            </FooterNotice>
          ) : null}
          <ActionButton
            label={t('review.publish')}
            icon={Megaphone}
            tone="danger"
            requiresNetwork
            isLoading={isPublishing}
            onPress={onPublish}
          />
          <SecondaryButton
            label={t('review.edit')}
            isDisabled={isPublishing}
            onPress={onEdit}
          />
        </>
      }
    >
      <RequestHeading bloodType={draft.bloodType} units={draft.units}>
        <ThemedText variant="bodyLarge" color="secondary">
          {formatSpokenBloodType(draft.bloodType)}
        </ThemedText>
      </RequestHeading>
      <NoticeBanner tone="warning" message={t('review.checkType')} />
      <GroupedCard>
        <ListRow
          icon={Hospital}
          tone="danger"
          title={draft.hospitalName}
          subtitle={formatAddress(draft.address, draft.city.name)}
        />
        <ListRow
          icon={Clock}
          tone="danger"
          title={formatDateTime(draft.neededBy, draft.city.timeZone)}
          subtitle={t('review.deadlineHint')}
        />
        <PhoneRow phone={toRequestBody(draft).contactPhone} />
      </GroupedCard>
      <NoteSection note={draft.note} />
    </ScreenLayout>
  );
}
