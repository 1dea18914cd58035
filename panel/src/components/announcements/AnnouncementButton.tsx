import { Button } from '@mantine/core';
import { Megaphone } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useLazyDialog } from '../../forms/useLazyDialog';
import { getKind, type Opportunity } from '../opportunities/opportunity';

export function AnnouncementButton({
  opportunity,
}: {
  opportunity: Opportunity;
}) {
  const { t } = useTranslation('announcements');
  const { Dialog, open, close } = useLazyDialog(
    async () => (await import('./AnnouncementDialog')).AnnouncementDialog,
  );

  return (
    <>
      <Button leftSection={<Megaphone />} onClick={open}>
        {t(`compose.${getKind(opportunity)}`)}
      </Button>
      {Dialog && <Dialog opportunity={opportunity} onClose={close} />}
    </>
  );
}
