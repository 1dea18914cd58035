import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import type { RequestProps } from '../../../components/blood/RequestOverview';
import { useRequestSharing } from '../../../components/blood/useRequestSharing';

export function ShareRequestAction({ request }: RequestProps) {
  const { t } = useTranslation('blood');
  const { startSharing, shareSheet } = useRequestSharing(request);

  return (
    <>
      <ActionButton
        label={t('share.action')}
        icon={Share2}
        variant="outline"
        tone="neutral"
        onPress={startSharing}
      />
      {shareSheet}
    </>
  );
}
