import { useIsOnline } from '@damla/common/api/useIsOnline';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenItem } from '../../itemRoutes';
import { spacingScale } from '../../theme/spacingScale';
import { ActionButton } from '../ActionButton';
import { ContentCard } from '../ContentCard';
import { PressableSurface } from '../PressableSurface';
import { OfferHelpButton } from './OfferHelpButton';
import { RequestOverview, type RequestProps } from './RequestOverview';
import { ShareRequestButton } from './ShareRequestButton';
import { useCurrentStatus } from './useCurrentStatus';

export function BloodRequestCard({ request }: RequestProps) {
  const openItem = useOpenItem();
  const isOnline = useIsOnline();
  const status = useCurrentStatus(request);

  return (
    <ContentCard
      role="group"
      aria-label={request.hospitalName}
      isPadded={false}
    >
      <PressableSurface
        style={styles.overview}
        onPress={() => openItem('blood-request', request.id)}
      >
        <RequestOverview request={{ ...request, status }} />
      </PressableSurface>
      {status === 'open' && (
        <View style={styles.actions}>
          <View style={styles.mainAction}>
            <MainAction request={request} />
          </View>
          {/* The key closes an open sheet when a list recycles this card for another request. */}
          <ShareRequestButton
            key={request.id}
            request={request}
            variant="outline"
            style={isOnline && styles.stretchedButton}
          />
        </View>
      )}
    </ContentCard>
  );
}

function MainAction({ request }: RequestProps) {
  const { t } = useTranslation('blood');
  const openItem = useOpenItem();
  const openDetail = (id: string) => openItem('blood-request', id);

  if (!request.isOwn && !request.hasResponded) {
    return (
      <OfferHelpButton request={request} size="small" onOffered={openDetail} />
    );
  }
  return (
    <ActionButton
      size="small"
      variant="tinted"
      {...(request.isOwn
        ? { label: t('actions.seeDonors'), icon: Users, tone: 'danger' }
        : { label: t('actions.coming'), icon: CircleCheck, tone: 'success' })}
      onPress={() => openDetail(request.id)}
    />
  );
}

const styles = StyleSheet.create({
  overview: { padding: spacingScale.lg },
  actions: {
    flexDirection: 'row',
    gap: spacingScale.sm,
    margin: spacingScale.lg,
    marginTop: -spacingScale.xs,
  },
  mainAction: { flex: 1 },
  // As high as the main action, which has a reason beneath it only when offline.
  stretchedButton: { height: 'auto' },
});
