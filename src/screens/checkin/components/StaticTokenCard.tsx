import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { useMutation } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import Nfc from 'lucide-react-native/icons/nfc';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StaticTokenResponse } from '../../../api/generated';
import { revokeStaticTokenMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { ActionButton } from '../../../components/ActionButton';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ContentCard } from '../../../components/ContentCard';
import { InfoRow } from '../../../components/InfoRow';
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
  const getErrorMessage = useErrorMessage();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const revocation = useMutation({
    ...revokeStaticTokenMutation(),
    meta: { invalidates: ['checkin'], isErrorHandled: true },
    onSuccess: () => setIsDialogOpen(false),
  });

  return (
    <ContentCard style={styles.card}>
      <InfoRow
        icon={Nfc}
        title={t('tags.createdAt', { time: formatDateTime(token.createdAt) })}
        subtitle={t('tags.expiresAt', {
          time: formatDateTime(token.expiresAt),
        })}
      />
      <ButtonRow>
        {onWrite && (
          <ActionButton
            label={t('tags.writeCopy')}
            variant="tinted"
            size="small"
            onPress={() => onWrite(token.payload)}
          />
        )}
        <ActionButton
          label={t('tags.revoke')}
          variant="tinted"
          tone="danger"
          size="small"
          onPress={() => setIsDialogOpen(true)}
        />
      </ButtonRow>
      <ConfirmDialog
        isOpen={isDialogOpen}
        icon={Ban}
        tone="danger"
        title={t('tags.revokeTitle')}
        message={t('tags.revokeMessage')}
        confirmLabel={t('tags.revokeConfirm')}
        isLoading={revocation.isPending}
        requiresNetwork
        error={revocation.error ? getErrorMessage(revocation.error) : undefined}
        onConfirm={() =>
          revocation.mutate({ path: { event_id: eventId, token_id: token.id } })
        }
        onCancel={() => setIsDialogOpen(false)}
      />
    </ContentCard>
  );
}

const styles = StyleSheet.create({ card: { gap: spacingScale.md } });
