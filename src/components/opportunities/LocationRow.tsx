import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { InfoRow } from '../InfoRow';
import { TextLink } from '../TextLink';
import { useOpenLink } from '../useOpenLink';
import { getDirectionsDestination, type Opportunity } from './opportunity';

export function LocationRow({ opportunity }: { opportunity: Opportunity }) {
  const { t } = useTranslation('opportunities');
  const { openDirections } = useOpenLink();

  return (
    <InfoRow
      icon={MapPin}
      title={opportunity.address}
      subtitle={opportunity.cityName}
      action={
        <TextLink
          label={t('directions')}
          onPress={() => openDirections(getDirectionsDestination(opportunity))}
        />
      }
    />
  );
}
