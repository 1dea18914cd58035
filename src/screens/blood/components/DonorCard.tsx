import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import type { BloodType } from '../../../api/generated';
import { getBloodCompatibilityOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { BloodTypeTile } from '../../../components/blood/BloodTypeTile';
import { GroupedCard } from '../../../components/GroupedCard';
import { ListRow } from '../../../components/ListRow';
import { useAlertStatusLabel } from '../../../components/notifications/useAlertStatusLabel';
import { useFormatters } from '../../../i18n/useFormatters';

/** Whom the user can give to and whether alerts are on, or a prompt for their unknown type. */
export function DonorCard() {
  const { bloodType } = useCurrentUser();

  return (
    <GroupedCard variant="raised">
      {bloodType === 'unknown' ? (
        <UnknownTypeRow />
      ) : (
        <KnownTypeRow bloodType={bloodType} />
      )}
    </GroupedCard>
  );
}

function KnownTypeRow({ bloodType }: { bloodType: BloodType }) {
  const navigation = useNavigation();

  return (
    <ListRow
      leading={
        <BloodTypeTile
          bloodType={bloodType}
          variant="tinted"
          shape="circle"
          accessible={false}
        />
      }
      title={useRecipientsLabel(bloodType)}
      subtitle={useAlertStatusLabel()}
      onPress={() => navigation.navigate('AlertPreferences')}
    />
  );
}

function UnknownTypeRow() {
  const { t } = useTranslation('blood');
  const navigation = useNavigation();

  return (
    <ListRow
      icon={Droplet}
      tone="danger"
      title={t('donor.addType')}
      subtitle={t('donor.addTypeHint')}
      onPress={() => navigation.navigate('BloodTypeForm')}
    />
  );
}

function useRecipientsLabel(donorType: BloodType): string {
  const { t } = useTranslation('blood');
  const { formatBloodType } = useFormatters();
  const { data: compatibility } = useQuery({
    ...getBloodCompatibilityOptions(),
    staleTime: 'static',
  });
  const table = compatibility?.recipientTypesByDonor ?? {};
  const recipientTypes = table[donorType];

  if (!recipientTypes) {
    return t('donor.yourType');
  }
  if (recipientTypes.length === Object.keys(table).length) {
    return t('donor.givesToAll');
  }
  const labels = recipientTypes.map(formatBloodType);
  return t('donor.givesTo', { types: labels.join(t('donor.separator')) });
}
