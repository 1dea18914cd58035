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
  const id = useNewItemId();
  const [uploadProgress, setUploadProgress] = useState(0);

  async function saveItem({ file, url, ...fields }: ItemOutput): Promise<void> {
    if (item) {
      await updateLibraryItem({
        path: { ...path, library_item_id: item.id },
        body: { ...fields, url },
      });
    } else if (file) {
      await uploadLibraryFile({
        ...createUploadOptions(file, setUploadProgress),
        path,
        body: { ...fields, id, file },
      });
    } else if (url) {
      await createLibraryLink({ path, body: { ...fields, id, url } });
    }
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
    sendRequest: saveItem,
    invalidates: ['library'],
    onSuccess,
  });

  return { form, uploadProgress };
}
