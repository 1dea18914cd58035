import { Button, Stack, Text } from '@mantine/core';
import { RefreshCw } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { type CommunityResponse, rotateJoinCode } from '../../api/generated';
import { ClipboardButton } from '../../components/ClipboardButton';
import { openConfirmDialog } from '../../components/confirmDialog';
import { QrCode } from '../../components/QrCode';
import { SectionCard } from '../../components/SectionCard';

export function InviteCard({ community }: { community: CommunityResponse }) {
  const { t } = useTranslation('communities');

  function confirmRotation() {
    openConfirmDialog({
      icon: RefreshCw,
      title: t('rotate.title'),
      message: t('rotate.message'),
      confirmLabel: t('rotate.action'),
      sendRequest: () =>
        rotateJoinCode({ path: { community_id: community.id } }),
      invalidates: ['communities'],
      successMessage: t('rotate.done'),
    });
  }

  return (
    <SectionCard
      title={t('invite.title')}
      description={t('invite.description')}
    >
      <Stack gap="sm">
        <Stack align="center" gap="xs">
          <QrCode
            value={community.inviteUrl}
            label={t('invite.qrLabel')}
            size={184}
          />
          <Text fz="xl" fw={600} lts={3} dir="ltr">
            {community.joinCode}
          </Text>
        </Stack>
        <ClipboardButton
          value={community.inviteUrl}
          label={t('invite.copy')}
          copiedLabel={t('invite.copied')}
        />
        <Button
          variant="default"
          leftSection={<RefreshCw />}
          onClick={confirmRotation}
        >
          {t('rotate.action')}
        </Button>
      </Stack>
    </SectionCard>
  );
}
