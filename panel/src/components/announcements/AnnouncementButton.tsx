import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Megaphone } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { getKind, type Opportunity } from '../opportunities/opportunity';
import { AnnouncementDialog } from './AnnouncementDialog';

export function AnnouncementButton({
  opportunity,
}: {
  opportunity: Opportunity;
}) {
  const { t } = useTranslation('announcements');
  const [isOpen, { open, close }] = useDisclosure();

  return (
    <>
      <Button leftSection={<Megaphone />} onClick={open}>
        {t(`compose.${getKind(opportunity)}`)}
      </Button>
      {isOpen && (
        <AnnouncementDialog opportunity={opportunity} onClose={close} />
      )}
    </>
  );
}
