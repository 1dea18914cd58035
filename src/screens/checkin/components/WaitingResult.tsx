import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { TicketCard } from '../../../components/events/TicketCard';
import { SuccessLayout } from '../../../components/SuccessLayout';
import { useWakeLock } from '../hooks/useWakeLock';
import type { ResultProps } from './resultProps';

interface WaitingResultProps extends ResultProps {
  reason: 'pending' | 'requested';
}

export function WaitingResult({
  reason,
  event,
  closeAction,
}: WaitingResultProps) {
  const { t } = useTranslation('checkin');
  useWakeLock();

  return (
    <SuccessLayout
      icon={reason === 'pending' ? CloudUpload : Hourglass}
      tone={reason === 'pending' ? 'warning' : 'brand'}
      hasTallContent
      title={t(`waiting.${reason}.title`)}
      message={t(`waiting.${reason}.message`)}
      footer={<ActionButton {...closeAction} />}
    >
      {event?.registration?.status === 'registered' && (
        <TicketCard
          event={event}
          registration={event.registration}
          background="card"
        />
      )}
    </SuccessLayout>
  );
}
