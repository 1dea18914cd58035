import { Button, getDefaultZIndex, Group, Modal, Text } from '@mantine/core';
import { PencilOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { DialogTitle } from '../components/DialogTitle';

const BUTTON_FLEX = { base: 'auto', xs: 'initial' };

interface DiscardDialogProps {
  isOpen: boolean;
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardDialog({
  isOpen,
  onDiscard,
  onKeep,
}: DiscardDialogProps) {
  const { t } = useTranslation('components');

  return (
    <Modal
      opened={isOpen}
      onClose={onKeep}
      withCloseButton={false}
      size={400}
      zIndex={getDefaultZIndex('overlay')}
      title={
        <DialogTitle icon={PencilOff} tone="danger">
          {t('discard.title')}
        </DialogTitle>
      }
    >
      <Text c="neutral">{t('discard.message')}</Text>
      <Group justify="flex-end" gap="xs" mt="lg">
        <Button
          flex={BUTTON_FLEX}
          variant="default"
          data-autofocus
          onClick={onKeep}
        >
          {t('discard.cancel')}
        </Button>
        <Button flex={BUTTON_FLEX} color="danger" onClick={onDiscard}>
          {t('discard.confirm')}
        </Button>
      </Group>
    </Modal>
  );
}
