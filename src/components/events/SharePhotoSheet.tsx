import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventResponse } from '../../api/generated';
import { type PhotoSource, useServices } from '../../services';
import { BottomSheet } from '../BottomSheet';
import { GroupedCard } from '../GroupedCard';
import { ListRow } from '../ListRow';
import { NoticeBanner } from '../NoticeBanner';
import { showToast } from '../showToast';

export interface SharePhotoSheetProps {
  event: Pick<EventResponse, 'title' | 'shareUrl'>;
  isOpen: boolean;
  onClose: () => void;
}

/** Takes or picks a photo, and passes it to the system's share sheet. Nothing is uploaded. */
export function SharePhotoSheet({
  event,
  isOpen,
  onClose,
}: SharePhotoSheetProps) {
  const { t } = useTranslation(['events', 'components']);
  const { files, links, photos, scanner } = useServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function sharePhoto(source: PhotoSource) {
    const { title, shareUrl } = event;
    onClose();
    try {
      const photo = await photos.pickPhoto(source);
      if (photo) {
        await files.shareFile({
          ...photo,
          title,
          message: `${title}\n${shareUrl}`,
        });
      }
    } catch {
      showToast({ tone: 'danger', message: t('photo.failed') });
    }
  }

  async function takePhoto() {
    const isGranted = (await scanner.requestPermission()) === 'granted';
    setIsCameraDenied(!isGranted);
    if (isGranted) {
      await sharePhoto('camera');
    }
  }

  return (
    <BottomSheet isOpen={isOpen} title={t('photo.title')} onClose={onClose}>
      {isCameraDenied && (
        <NoticeBanner
          tone="warning"
          message={t('photo.cameraDenied')}
          action={{
            label: t('components:openSettings'),
            onPress: () => links.openSystemSettings(),
          }}
        />
      )}
      <GroupedCard>
        <ListRow icon={Camera} title={t('photo.take')} onPress={takePhoto} />
        <ListRow
          icon={Images}
          title={t('photo.pick')}
          onPress={() => sharePhoto('library')}
        />
      </GroupedCard>
    </BottomSheet>
  );
}
