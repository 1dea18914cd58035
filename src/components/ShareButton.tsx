import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { type ShareContent, useServices } from '../services';
import { IconButton, type IconButtonVariant } from './IconButton';

interface ShareButtonProps extends ShareContent {
  variant?: IconButtonVariant;
}

/** Opens the system share sheet. Disabled until `url` is known. */
export function ShareButton({ variant, ...content }: ShareButtonProps) {
  const { t } = useTranslation('opportunities');
  const { sharing } = useServices();

  return (
    <IconButton
      icon={Share2}
      label={t('share')}
      variant={variant}
      disabled={!content.url}
      onPress={() => sharing.share(content)}
    />
  );
}
