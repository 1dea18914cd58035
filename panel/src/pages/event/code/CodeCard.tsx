import { Button, Paper, Stack, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Maximize, QrCode } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { ManagedEventResponse } from '../../../api/generated';
import { Illustration } from '../../../components/Illustration';
import {
  getPhase,
  isOver,
} from '../../../components/opportunities/opportunity';
import { useFormatters } from '../../../i18n/useFormatters';
import { FullScreenCode } from './FullScreenCode';
import { RotatingCode } from './RotatingCode';
import { useRotatingCode } from './useRotatingCode';

const CODE_SIZE = 220;

interface CodeCardProps {
  event: ManagedEventResponse;
}

function OpenCheckin({ event }: CodeCardProps) {
  const { t } = useTranslation('eventDay');
  const rotation = useRotatingCode(event.id);
  const [isFullScreen, { open, close }] = useDisclosure();

  return (
    <>
      <RotatingCode rotation={rotation} size={CODE_SIZE} />
      <Button
        variant="subtle"
        fw={500}
        leftSection={<Maximize size={16} />}
        onClick={open}
      >
        {t('code.openFullScreen')}
      </Button>
      <FullScreenCode
        event={event}
        rotation={rotation}
        isOpen={isFullScreen}
        onClose={close}
      />
    </>
  );
}

function ClosedCheckin({ event }: CodeCardProps) {
  const { t } = useTranslation('eventDay');
  const { formatDateTime } = useFormatters();
  const time = formatDateTime(event.checkinOpensAt, event.timeZone);

  return (
    <Stack align="center" ta="center" gap="sm" py="sm">
      <Illustration icon={QrCode} />
      <Text c="neutral">
        {isOver(event) ? t('code.closed') : t('code.opensAt', { time })}
      </Text>
    </Stack>
  );
}

export function CodeCard({ event }: CodeCardProps) {
  const { t } = useTranslation('eventDay');

  return (
    <Paper
      component="section"
      aria-label={t('code.title')}
      withBorder
      px="lg"
      pt="md"
      pb={6}
    >
      <Stack align="center" gap={4}>
        <Title order={2} ta="center">
          {t('code.title')}
        </Title>
        {getPhase(event) === 'checkinOpen' ? (
          // Prefetched codes expire at `endAt`, so a change needs a new batch.
          <OpenCheckin key={event.endAt} event={event} />
        ) : (
          <ClosedCheckin event={event} />
        )}
      </Stack>
    </Paper>
  );
}
