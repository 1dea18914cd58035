import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton, type IconButtonVariant } from '../IconButton';
import type { RequestProps } from './RequestOverview';
import { useRequestSharing } from './useRequestSharing';

export function ShareRequestButton({
  request,
  ...buttonProps
}: RequestProps & {
  variant?: IconButtonVariant;
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation('blood');
  const { startSharing, shareSheet } = useRequestSharing(request);

  return (
    <>
      <IconButton
        {...buttonProps}
        icon={Share2}
        label={t('share.action')}

        onPress={startSharing}
      />
      {shareSheet}
    </>
  );
}
