import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventResponse } from '../../../api/generated';
import { SharePhotoSheet } from '../../../components/events/SharePhotoSheet';
import { ListRow } from '../../../components/ListRow';

export function SharePhotoRow({ event }: { event: EventResponse }) {
  const { t } = useTranslation('events');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={Camera}
        title={t('photo.title')}
        subtitle={t('photo.subtitle')}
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
