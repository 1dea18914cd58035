import Copy from 'lucide-react-native/icons/copy';
import Hospital from 'lucide-react-native/icons/hospital';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GroupedCard } from '../../../components/GroupedCard';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { showToast } from '../../../components/showToast';
import { TextLink } from '../../../components/TextLink';
import { useServices } from '../../../services';
import { spacingScale } from '../../../theme/spacingScale';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { formatAddress, formatDestination } from '../destination';
import type { BloodRequest } from '../hooks/useBloodRequest';
import { PhoneRow } from './PhoneRow';

export function ContactCard({ request }: { request: BloodRequest }) {
  const { t } = useTranslation('blood');
  const { clipboard, links } = useServices();
  const isLargeText = useIsLargeText();
  const { contactPhone } = request;
  const isOpen = request.status === 'open';

  function copyAddress() {
    clipboard.copyText(formatDestination(request));
    showToast({ tone: 'success', message: t('detail.addressCopied') });
  }

  async function callPhone(phone: string) {
    try {
      await links.openUrl(`tel:${phone}`);
    } catch {
      showToast({ tone: 'warning', message: t('detail.cannotCall') });
    }
  }

  return (
    <GroupedCard>
      <ListRow
        icon={Hospital}
        tone={isOpen ? 'danger' : 'neutral'}
        title={request.hospitalName}
        subtitle={formatAddress(request.address, request.cityDetails.name)}
        action={
          isLargeText && (
            <TextLink label={t('detail.copyAddress')} onPress={copyAddress} />
          )
        }
        trailing={
          !isLargeText && (
            <IconButton
              icon={Copy}
              label={t('detail.copyAddress')}
              color="caption"
              style={styles.copyButton}
              onPress={copyAddress}
            />
          )
        }
      />
      {isOpen && contactPhone ? (
        <PhoneRow
          phone={contactPhone}
          action={
            !request.isOwn && (
              <TextLink
                label={t('actions.call')}
                onPress={() => callPhone(contactPhone)}
              />
            )
          }
        />
      ) : null}
      {isOpen && !contactPhone && (
        <ListRow
          icon={Lock}
          tone="neutral"
          title={t('form.contactPhone')}
          subtitle={t('detail.phonePrivacy')}
          // The offline cache lacks the phone, also for those who may see it.
          requiresNetwork={request.isOwn || request.hasResponded}
        />
      )}
    </GroupedCard>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the row's padding.
  copyButton: { marginHorizontal: -spacingScale.sm },
});
