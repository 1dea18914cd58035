import { Modal, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardDialog } from './DiscardDialog';
import { Form, type FormProps } from './Form';

interface FormDialogProps extends Omit<FormProps, 'onCancel'> {
  title: string;
  description?: string;
  /** For two columns of fields. */
  isWide?: boolean;
  onClose: () => void;
}

/** A form in a dialog. Mount it only while it is open, so that each opening starts from the defaults. */
export function FormDialog({
  title,
  description,
  isWide,
  onClose,
  children,
  ...formProps
}: PropsWithChildren<FormDialogProps>) {
  const { t } = useTranslation('components');
  const [isConfirmingDiscard, discardDialog] = useDisclosure();
  const requestClose = formProps.form.isDirty ? discardDialog.open : onClose;

  // Mantine restores the focus when a modal closes, but not when it unmounts.
  const [trigger] = useState(
    () => document.activeElement as HTMLElement | null,
  );
  useEffect(() => () => trigger?.focus(), [trigger]);

  return (
    <>
      <Modal
        opened
        title={title}
        size={isWide ? 720 : undefined}
        onClose={requestClose}
        closeOnEscape={!isConfirmingDiscard}
        trapFocus={!isConfirmingDiscard}
        closeButtonProps={{ 'aria-label': t('close'), size: 'lg' }}
      >
        <Form {...formProps} onCancel={requestClose}>
          {description && <Text c="neutral">{description}</Text>}
          {children}
        </Form>
      </Modal>
      <DiscardDialog
        isOpen={isConfirmingDiscard}
        onDiscard={onClose}
        onKeep={discardDialog.close}
      />
    </>
  );
}
