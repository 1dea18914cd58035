import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { IconButton, type IconButtonVariant } from '../IconButton';
import type { RequestProps } from './RequestOverview';
import { useRequestSharing } from './useRequestSharing';

export function ShareRequestButton({
  request,
  variant,
}: RequestProps & { variant?: IconButtonVariant }) {
  const { t } = useTranslation('blood');
  const { startSharing, shareSheet } = useRequestSharing(request);

  return (
    <>
      <IconButton
        icon={Share2}
        label={t('share.action')}
        variant={variant}
        onPress={startSharing}
      />
      {shareSheet}
    </>
  );
}
