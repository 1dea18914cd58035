import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { isolateText } from '@damla/common/bidi';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckinAttendee } from '../../../api/generated';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { showToast } from '../../../components/showToast';
import { useRuntime } from '../../../runtimeContext';

interface UndoDialogProps {
  eventId: string;
  attendee: CheckinAttendee;
  onUndone?: () => void;
  onClose: () => void;
}

export function UndoDialog({
  eventId,
  attendee,
  onUndone,
  onClose,
}: UndoDialogProps) {
  const { t } = useTranslation('staff');
  const { ticketScans } = useRuntime();
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string>();
  // Not a mutation, which would fail offline even for a scan that was never uploaded.
  const [isPending, startUndo] = useTransition();

  async function undoCheckin() {
    try {
      await ticketScans.undoCheckin(eventId, attendee);
      showToast({ message: t('undo.done') });
      onUndone?.();
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <ConfirmDialog
      isOpen
      icon={Undo2}
      tone="danger"
      title={t('undo.title')}
      message={t('undo.message', { name: isolateText(attendee.displayName) })}
      confirmLabel={t('undo.confirm')}
      cancelLabel={t('undo.keep')}
      isLoading={isPending}
      error={errorMessage}
      onConfirm={() => startUndo(undoCheckin)}
      onCancel={onClose}
    />
  );
}
