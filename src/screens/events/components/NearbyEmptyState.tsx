import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { SearchIllustration } from '../../../components/illustrations/SearchIllustration';
import { useOpenTab } from '../../../components/useOpenTab';
import { MAX_RADIUS_KM, type RadiusKm } from '../searchRadius';

interface NearbyEmptyStateProps {
  radiusKm: RadiusKm;
  onChangeRadius: (radiusKm: RadiusKm) => void;
}

export function NearbyEmptyState({
  radiusKm,
  onChangeRadius,
}: NearbyEmptyStateProps) {
  const { t } = useTranslation('events');
  const openTab = useOpenTab();
  const action =
    radiusKm < MAX_RADIUS_KM
      ? {
          label: t('nearby.widen', { km: MAX_RADIUS_KM }),
          onPress: () => onChangeRadius(MAX_RADIUS_KM),
        }
      : {
          label: t('nearby.discover'),
          onPress: () => openTab('Discover'),
        };

  return (
    <EmptyState
      illustration={<SearchIllustration />}
      title={t('nearby.emptyTitle', { km: radiusKm })}
      message={t('nearby.emptyMessage')}
      action={action}
    />
  );
}
