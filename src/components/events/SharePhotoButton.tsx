import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../ActionButton';
import { ListRow } from '../ListRow';
import { SharePhotoSheet, type SharePhotoSheetProps } from './SharePhotoSheet';

interface SharePhotoButtonProps extends Pick<SharePhotoSheetProps, 'event'> {
  /** `row` belongs in a `GroupedCard`. */
  variant?: 'outline' | 'row';
}

export function SharePhotoButton({
  event,
  variant = 'outline',
}: SharePhotoButtonProps) {
  const { t } = useTranslation('events');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const controlProps = { icon: Camera, onPress: () => setIsSheetOpen(true) };

  return (
    <>
      {variant === 'row' ? (
        <ListRow
          {...controlProps}
          title={t('photo.title')}
          subtitle={t('photo.subtitle')}
        />
      ) : (
        <ActionButton
          {...controlProps}
          variant="outline"
          label={t('photo.title')}
        />
      )}
      <SharePhotoSheet
        event={event}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
