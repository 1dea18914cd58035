import { useNavigation } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { OfferHelpButton } from '../../../components/blood/OfferHelpButton';
import type { RequestProps } from '../../../components/blood/RequestOverview';
import { SecondaryButton } from '../../../components/SecondaryButton';
import { useOpenLink } from '../../../components/useOpenLink';
import { useOpenTab } from '../../../components/useOpenTab';
import { formatDestination } from '../destination';
import { CloseRequestButton } from './CloseRequestButton';
import { WithdrawOfferButton } from './WithdrawOfferButton';

export function RequestActionBar({ request }: RequestProps) {
  if (request.status !== 'open') {
    return <ClosedRequestAction request={request} />;
  }
  return request.isOwn ? (
    <CreatorActions request={request} />
  ) : (
    <DonorActions request={request} />
  );
}

function DonorActions({ request }: RequestProps) {
  const { t } = useTranslation('blood');
  const { openDirections } = useOpenLink();
  const directionsProps = {
    label: t('actions.directions'),
    icon: Navigation,
    onPress: () => openDirections({ address: formatDestination(request) }),
  };

  return request.hasResponded ? (
    <>
      <ActionButton tone="danger" {...directionsProps} />
      <WithdrawOfferButton requestId={request.id} />
    </>
  ) : (
    <>
      <OfferHelpButton request={request} />
      <SecondaryButton {...directionsProps} />
    </>
  );
}

function CreatorActions({ request }: RequestProps) {
  const { t } = useTranslation('blood');
  const navigation = useNavigation();

  return (
    <>
      <CloseRequestButton requestId={request.id} status="fulfilled" />
      <SecondaryButton
        label={t('actions.edit')}
        icon={Pencil}
        onPress={() =>
          navigation.navigate('BloodRequestEdit', { requestId: request.id })
        }
      />
    </>
  );
}

function ClosedRequestAction({ request }: RequestProps) {
  const { t } = useTranslation('blood');
  const openTab = useOpenTab();
  const navigation = useNavigation();

  return request.isOwn && !request.isRemoved ? (
    <ActionButton
      label={t('actions.repost')}
      icon={Repeat}
      tone="danger"
      requiresNetwork
      onPress={() =>
        navigation.navigate('BloodRequestForm', {
          repostedRequestId: request.id,
        })
      }
    />
  ) : (
    <ActionButton
      label={t('actions.seeOpenCalls')}
      variant="outline"
      tone="neutral"
      onPress={() => openTab('Blood')}
    />
  );
}
