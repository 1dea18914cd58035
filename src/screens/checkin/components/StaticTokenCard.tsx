import Ban from 'lucide-react-native/icons/ban';
import Nfc from 'lucide-react-native/icons/nfc';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StaticTokenResponse } from '../../../api/generated';
import { revokeStaticTokenMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ContentCard } from '../../../components/ContentCard';
import { InfoRow } from '../../../components/InfoRow';
import { useConfirmedMutation } from '../../../components/useConfirmedMutation';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacingScale } from '../../../theme/spacingScale';
import { ButtonRow } from './ButtonRow';

interface StaticTokenCardProps {
  eventId: string;
  token: StaticTokenResponse;
  /** Undefined on a phone without NFC. */
  onWrite?: (payload: string) => void;
}

export function StaticTokenCard({
  eventId,
  token,
  onWrite,
}: StaticTokenCardProps) {
  const { t } = useTranslation('staff');
  const { formatDateTime } = useFormatters();
  const { openDialog, dialogProps } = useConfirmedMutation(
    {
      ...revokeStaticTokenMutation(),
      meta: { invalidates: ['checkin'] },
    },
    { path: { event_id: eventId, token_id: token.id } },
  );

  return (
    <ContentCard style={styles.card}>
      <InfoRow
        icon={Nfc}
        title={t('tags.createdAt', { time: formatDateTime(token.createdAt) })}
        subtitle={t('tags.expiresAt', {
          time: formatDateTime(token.expiresAt),
        })}
      />
      <ButtonRow
        buttons={[
          onWrite && {
            label: t('tags.writeCopy'),
            onPress: () => onWrite(token.payload),
          },
          { label: t('tags.revoke'), tone: 'danger', onPress: openDialog },
        ]}
      />
      <ConfirmDialog
        {...dialogProps}
        icon={Ban}
        tone="danger"
        title={t('tags.revokeTitle')}
        message={t('tags.revokeMessage')}
        confirmLabel={t('tags.revokeConfirm')}
      />
    </ContentCard>
  );
}

const styles = StyleSheet.create({ card: { gap: spacingScale.md } });
