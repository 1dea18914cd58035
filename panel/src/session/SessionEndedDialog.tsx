import { isolateLeftToRight } from '@damla/common/bidi';
import {
  Button,
  getDefaultZIndex,
  Group,
  Modal,
  Stack,
  Text,
} from '@mantine/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { LockKeyhole } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { DialogTitle } from '../components/DialogTitle';
import { showSuccessToast } from '../components/showToast';
import { CodeEntry } from './CodeEntry';
import { ResendButton } from './ResendButton';
import { useSendSignInMail } from './signInRequests';

interface SessionEndedDialogProps {
  email: string;
  onDiscard: () => void;
  onClose: () => void;
}

/** Signs the same user in again above the page, whose form keeps its values. */
export function SessionEndedDialog({
  email,
  onDiscard,
  onClose,
}: SessionEndedDialogProps) {
  const { t } = useTranslation(['signIn', 'components']);
  const queryClient = useQueryClient();
  const mailRequest = useMutation({ mutationFn: useSendSignInMail() });

  function resumeEditing(): void {
    queryClient.invalidateQueries();
    showSuccessToast(t('sessionEnded.done'));
    onClose();
  }

  return (
    <Modal
      opened
      onClose={onClose}
      closeOnClickOutside={false}
      closeOnEscape={false}
      closeButtonProps={{ 'aria-label': t('components:close'), size: 'lg' }}
      size={428}
      zIndex={getDefaultZIndex('overlay')}
      title={
        <DialogTitle icon={LockKeyhole}>{t('sessionEnded.title')}</DialogTitle>
      }
    >
      <Stack>
        <Text c="neutral">
          {t(mailRequest.isSuccess ? 'code.message' : 'sessionEnded.message', {
            email: isolateLeftToRight(email),
          })}
        </Text>
        {mailRequest.isSuccess ? (
          <>
            <CodeEntry email={email} onSignedIn={resumeEditing} />
            <ResendButton email={email} />
          </>
        ) : (
          <Group justify="flex-end" gap="xs">
            <Button variant="default" onClick={onDiscard}>
              {t('components:discard.confirm')}
            </Button>
            <Button
              data-autofocus
              loading={mailRequest.isPending}
              onClick={() => mailRequest.mutate(email)}
            >
              {t('email.submit')}
            </Button>
          </Group>
        )}
      </Stack>
    </Modal>
  );
}
