import { useState } from 'react';
import { z } from 'zod';
import {
  createLibraryLink,
  type LibraryItemResponse,
  updateLibraryItem,
  uploadLibraryFile,
} from '../../../api/generated';
import { zLibraryItemUpdate } from '../../../api/generated/zod.gen';
import { createUploadOptions } from '../../../files/uploadOptions';
import { optionalUrlSchema, requiredUrlSchema } from '../../../forms/urlSchema';
import { useApiForm } from '../../../forms/useApiForm';
import { useItemSaver } from '../../../forms/useItemSaver';
import { useNewItemId } from '../../../forms/useNewItemId';
import { createNumberTextSchema } from '../../../forms/validation';
import { useOrganisationParameter } from '../../../session/useOrganisation';

export interface ItemFormTarget {
  type: 'file' | 'link';
  /** Omitted for a new item. */
  item?: LibraryItemResponse;
}

function createItemSchema({ type, item }: ItemFormTarget) {
  const fileSchema = z.instanceof(File);
  return zLibraryItemUpdate.extend({
    year: createNumberTextSchema(zLibraryItemUpdate.shape.year),
    url: type === 'link' ? requiredUrlSchema : optionalUrlSchema,
    file: type === 'file' && !item ? fileSchema : fileSchema.nullable(),
  });
}

type ItemOutput = z.output<ReturnType<typeof createItemSchema>>;

export function useItemForm(target: ItemFormTarget, onSuccess: () => void) {
  const { item } = target;
  const path = useOrganisationParameter();
  const saveItem = useItemSaver(item?.id);
  const newFileId = useNewItemId();
  const [uploadProgress, setUploadProgress] = useState(0);

  function sendRequest({ file, url, ...fields }: ItemOutput): Promise<unknown> {
    // An update cannot replace a file, so it must not answer a corrected upload.
    if (file) {
      return uploadLibraryFile({
        ...createUploadOptions(file, setUploadProgress),
        path,
        body: { ...fields, id: newFileId, file },
      });
    }
    return saveItem({
      sendCreate: id =>
        createLibraryLink({ path, body: { ...fields, id, url: url! } }),
      sendUpdate: id =>
        updateLibraryItem({
          path: { ...path, library_item_id: id },
          body: { ...fields, url },
        }),
    });
  }

  const form = useApiForm({
    schema: createItemSchema(target),
    defaultValues: {
      title: '',
      source: '',
      licence: '',
      tags: [],
      isShared: false,
      ...item,
      year: String(item?.year ?? ''),
      url: item?.url ?? '',
      file: null,
    },
    sendRequest,
    invalidates: ['library'],
    onSuccess,
  });

  return { form, uploadProgress };
}
