import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { parseTicketCode } from '@damla/common/checkin/parseTicketCode';
import { formatTicketCode } from '@damla/common/ticketCodes';
import { zodResolver } from '@hookform/resolvers/zod';
import Ticket from 'lucide-react-native/icons/ticket';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { z } from 'zod';
import { ActionButton } from '../../../components/ActionButton';
import { BottomSheet } from '../../../components/BottomSheet';
import { FormTextField } from '../../../components/FormTextField';
import { ThemedText } from '../../../components/ThemedText';

const MAX_TEXT_LENGTH = 32;
/** Has Latin letters whatever the keyboard's language. */
const KEYBOARD_TYPE =
  Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

interface TicketCodeSheetProps {
  isOpen: boolean;
  initialCode?: string;
  message: string;
  submitLabel: string;
  requiresNetwork?: boolean;
  /** A rejection is displayed beside the field. */
  onSubmit: (ticketCode: string) => Promise<unknown>;
  onClose: () => void;
}

export function TicketCodeSheet({
  isOpen,
  initialCode = '',
  message,
  submitLabel,
  requiresNetwork,
  onSubmit,
  onClose,
}: TicketCodeSheetProps) {
  const { t } = useTranslation('checkin');
  const getErrorMessage = useErrorMessage();
  const { control, formState, handleSubmit, reset, setError } = useForm({
    values: { ticketCode: formatTicketCode(initialCode) },
    resolver: zodResolver(
      z.object({
        ticketCode: z.string().refine(parseTicketCode, t('ticketCode.invalid')),
      }),
    ),
  });

  const submitForm = handleSubmit(async ({ ticketCode }) => {
    try {
      await onSubmit(ticketCode);
      reset();
      onClose();
    } catch (error) {
      setError('ticketCode', { message: getErrorMessage(error) });
    }
  });

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('ticketCode.title')}
      onClose={onClose}
      footer={
        <ActionButton
          label={submitLabel}
          isLoading={formState.isSubmitting}
          requiresNetwork={requiresNetwork}
          onPress={submitForm}
        />
      }
    >
      <ThemedText color="secondary">{message}</ThemedText>
      <FormTextField
        control={control}
        name="ticketCode"
        label={t('ticketCode.label')}
        icon={Ticket}
        maxLength={MAX_TEXT_LENGTH}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType={KEYBOARD_TYPE}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </BottomSheet>
  );
}
