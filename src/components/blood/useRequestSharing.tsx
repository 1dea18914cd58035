import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BloodRequestSummary } from '../../api/generated';
import { useCurrentUser } from '../../auth/useCurrentUser';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../services';
import { BottomSheet } from '../BottomSheet';
import { GroupedCard } from '../GroupedCard';
import { ListRow } from '../ListRow';
import { CommunityPins } from './CommunityPins';

interface RequestSharing {
  /** Opens the system share sheet, or `shareSheet` for a member of any community. */
  startSharing: () => void;
  /** The caller must render this element. */
  shareSheet: ReactElement;
}

export function useRequestSharing(
  request: BloodRequestSummary,
): RequestSharing {
  const { t } = useTranslation('blood');
  const { formatBloodType, formatDateTime } = useFormatters();
  const { sharing } = useServices();
  const hasCommunities = useCurrentUser().communityIds.length > 0;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // A forwarded text cannot be recalled, so it has neither the phone nor the note.
  function shareLink() {
    const bloodType = formatBloodType(request.bloodType);
    sharing.share({
      title: t('share.subject', { bloodType }),
      message: t('share.message', {
        bloodType,
        units: t('units', { count: request.units }),
        hospital: request.hospitalName,
        city: request.cityDetails.name,
        deadline: formatDateTime(
          request.neededBy,
          request.cityDetails.timeZone,
        ),
      }),
      url: request.shareUrl,
    });
  }

  const shareSheet = (
    <BottomSheet
      isOpen={isSheetOpen}
      title={t('share.action')}
      onClose={() => setIsSheetOpen(false)}
    >
      <GroupedCard>
        <ListRow
          icon={Share2}
          tone="danger"
          title={t('share.link')}
          subtitle={t('share.linkHint')}
          onPress={shareLink}
        />
      </GroupedCard>
      <CommunityPins requestId={request.id} />
    </BottomSheet>
  );

  return {
    startSharing: hasCommunities ? () => setIsSheetOpen(true) : shareLink,
    shareSheet,
  };
}
