import { useIsOnline } from '@damla/common/api/useIsOnline';
import type { RotationState } from '@damla/common/checkin/codeRotation';
import { Group, Modal, Stack, Text } from '@mantine/core';
import { WifiOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { ManagedEventResponse } from '../../../api/generated';
import { Logo } from '../../../components/Logo';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { RotatingCode } from './RotatingCode';
import { usePresentationMode } from './usePresentationMode';

interface FullScreenCodeProps {
  event: ManagedEventResponse;
  rotation: RotationState;
  isOpen: boolean;
  onClose: () => void;
}

/** Faces the attendees, so it covers the page and displays no name or ticket. */
export function FullScreenCode({
  event,
  rotation,
  isOpen,
  onClose,
}: FullScreenCodeProps) {
  const { t } = useTranslation(['eventDay', 'components']);
  const isOnline = useIsOnline();
  const { title, checkedInCount, registeredCount } = event;
  usePresentationMode(isOpen, onClose);

  return (
    <Modal.Root opened={isOpen} onClose={onClose} fullScreen>
      <Modal.Content radius={0}>
        <Stack mih="100dvh" p="lg">
          <Group justify="space-between">
            <Logo />
            <Modal.CloseButton size="xl" aria-label={t('components:close')} />
          </Group>
          <Group justify="center" gap="2rem 4vw" my="auto" pb="xl">
            <Stack flex="0 1 30rem" miw={0}>
              <Text fz="clamp(1.125rem, 3vmin, 2rem)" fw={500} c="brand">
                <bdi>{title}</bdi>
              </Text>
              <Modal.Title fz="clamp(2rem, 6.5vmin, 4.5rem)" fw={600} lh={1.2}>
                {t('code.title')}
              </Modal.Title>
              <Text size="xl" c="neutral">
                {t('code.instructions')}
              </Text>
              {isOnline && (
                <Text size="xl" fw={600} c="success">
                  {t('code.progress', { checkedInCount, registeredCount })}
                </Text>
              )}
              {!isOnline && rotation.payload && (
                <NoticeBanner tone="warning" icon={WifiOff}>
                  {t('code.offlineNotice')}
                </NoticeBanner>
              )}
            </Stack>
            <RotatingCode rotation={rotation} size="76vmin" />
          </Group>
        </Stack>
      </Modal.Content>
    </Modal.Root>
  );
}
