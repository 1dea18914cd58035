import { isolateText } from '@damla/common/bidi';
import { ActionIcon, Group } from '@mantine/core';
import { Download, ExternalLink, Pencil, Trash2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import {
  deleteLibraryItem,
  downloadLibraryFile,
  type LibraryItemResponse,
} from '../../../api/generated';
import { ActionMenu } from '../../../components/ActionMenu';
import { createConfirmedAction } from '../../../components/confirmDialog';
import { useDownload } from '../../../files/useDownload';
import { useOrganisationParameter } from '../../../session/useOrganisation';

export function ItemActions({
  item,
  onEdit,
}: {
  item: LibraryItemResponse;
  onEdit: () => void;
}) {
  const { t } = useTranslation('library');
  const download = useDownload();
  const path = { ...useOrganisationParameter(), library_item_id: item.id };
  const { url, fileName } = item;
  const name = isolateText(item.title);
  const ownerActions = [
    { label: t('form.edit'), icon: Pencil, onSelect: onEdit },
    createConfirmedAction({
      icon: Trash2,
      title: t('delete.title', { name }),
      message: t('delete.message'),
      confirmLabel: t('delete.action'),
      isDestructive: true,
      sendRequest: () => deleteLibraryItem({ path }),
      invalidates: ['library'],
      successMessage: t('delete.done'),
    }),
  ];

  return (
    <Group gap={0} wrap="nowrap">
      {url && (
        <ActionIcon
          component="a"
          href={url}
          target="_blank"
          rel="noreferrer"
          aria-label={t('items.open', { name })}
        >
          <ExternalLink />
        </ActionIcon>
      )}
      {fileName && (
        <ActionIcon
          aria-label={t('items.download', { name })}
          loading={download.isPending}
          onClick={() =>
            download.mutate({
              fileName,
              sendRequest: options => downloadLibraryFile({ ...options, path }),
            })
          }
        >
          <Download />
        </ActionIcon>
      )}
      {item.organisationId === path.organisation_id && (
        <ActionMenu itemName={item.title} actions={ownerActions} />
      )}
    </Group>
  );
}
