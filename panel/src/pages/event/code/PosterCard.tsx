import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { useLanguage } from '@damla/common/useLanguage';
import { Button } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Ban, Download, Plus, QrCode } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import {
  createCheckinToken,
  downloadCheckinPoster,
  type ManagedEventResponse,
  revokeStaticToken,
} from '../../../api/generated';
import { listStaticTokensInfiniteOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { ActionMenu, type MenuAction } from '../../../components/ActionMenu';
import { createConfirmedAction } from '../../../components/confirmDialog';
import { InfoRow } from '../../../components/InfoRow';
import { PaginatedRows } from '../../../components/PaginatedRows';
import { SectionCard } from '../../../components/SectionCard';
import { useDownload } from '../../../files/useDownload';
import { useFormatters } from '../../../i18n/useFormatters';

export function PosterCard({ event }: { event: ManagedEventResponse }) {
  const { t } = useTranslation('eventDay');
  const { formatDateTime } = useFormatters();
  const language = useLanguage();
  const download = useDownload();
  const path = { event_id: event.id };
  const tokensQuery = usePaginatedQuery(
    listStaticTokensInfiniteOptions({ path }),
  );
  const tokenCreation = useMutation({
    mutationFn: () => createCheckinToken({ path, body: { isStatic: true } }),
    meta: { invalidates: ['checkin'] },
    onSuccess: ({ data }) => downloadPoster(data.id!),
  });

  function downloadPoster(tokenId: string): void {
    download.mutate({
      fileName: 'checkin-poster.pdf',
      sendRequest: options =>
        downloadCheckinPoster({
          ...options,
          path: { ...path, token_id: tokenId },
          query: { language },
        }),
    });
  }

  function listActions(tokenId: string): MenuAction[] {
    return [
      {
        label: t('posters.download'),
        icon: Download,
        onSelect: () => downloadPoster(tokenId),
      },
      createConfirmedAction({
        icon: Ban,
        title: t('posters.revoke.title'),
        message: t('posters.revoke.message'),
        confirmLabel: t('posters.revoke.action'),
        isDestructive: true,
        sendRequest: () =>
          revokeStaticToken({ path: { ...path, token_id: tokenId } }),
        invalidates: ['checkin'],
        successMessage: t('posters.revoke.done'),
      }),
    ];
  }

  return (
    <SectionCard
      title={t('posters.title')}
      description={t('posters.description')}
    >
      <PaginatedRows query={tokensQuery}>
        {({ id, createdAt, expiresAt }) => {
          const title = t('posters.createdAt', {
            time: formatDateTime(createdAt, event.timeZone),
          });
          const caption = t('posters.expiresAt', {
            time: formatDateTime(expiresAt, event.timeZone),
          });
          return (
            <>
              <InfoRow icon={QrCode} title={title} caption={caption} />
              <ActionMenu itemName={title} actions={listActions(id)} />
            </>
          );
        }}
      </PaginatedRows>

      <Button
        variant="light"
        leftSection={<Plus />}
        loading={tokenCreation.isPending || download.isPending}
        onClick={() => tokenCreation.mutate()}
      >
        {t('posters.create')}
      </Button>
    </SectionCard>
  );
}
