import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../ActionButton';
import { SharePhotoSheet, type SharePhotoSheetProps } from './SharePhotoSheet';

export function SharePhotoButton({
  event,
}: Pick<SharePhotoSheetProps, 'event'>) {
  const { t } = useTranslation('events');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ActionButton
        variant="outline"
        icon={Camera}
        label={t('photo.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      <SharePhotoSheet
        event={event}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
