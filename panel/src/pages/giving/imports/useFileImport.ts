import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import type { ImportProblem } from '../../../api/generated';
import { showSuccessToast } from '../../../components/showToast';
import {
  createUploadOptions,
  type UploadOptions,
} from '../../../files/uploadOptions';
import { useOrganisationPath } from '../../../session/useOrganisation';
import type { ImportKind } from './importKinds';

export interface ImportRequests<Result> {
  kind: ImportKind;
  requestPreview: (
    options: UploadOptions,
  ) => Promise<{ data: { result: Result | null; problems: ImportProblem[] } }>;
  requestImport: (options: UploadOptions) => Promise<unknown>;
}

/** Previews a file, then sends the same file again to import it. */
export function useFileImport<Result>({
  kind,
  requestPreview,
  requestImport,
}: ImportRequests<Result>) {
  const { t } = useTranslation('imports');
  const navigate = useNavigate();
  const getPath = useOrganisationPath();
  const [progress, setProgress] = useState(0);
  const previewMutation = useMutation({
    mutationFn: (file: File) =>
      requestPreview(createUploadOptions(file, setProgress)),
    meta: { isErrorHandled: true },
  });
  const importMutation = useMutation({
    mutationFn: (file: File) =>
      requestImport(createUploadOptions(file, setProgress)),
    meta: { invalidates: ['products', 'donations', 'payouts'] },
    onSuccess: () => showSuccessToast(t(`${kind}.done`)),
  });

  return {
    file: previewMutation.variables,
    preview: previewMutation.data?.data,
    previewError: previewMutation.error,
    progress:
      previewMutation.isPending || importMutation.isPending
        ? progress
        : undefined,
    isImporting: importMutation.isPending,
    previewFile: (file: File) => previewMutation.mutate(file),
    importFile: (file: File) =>
      importMutation.mutate(file, { onSuccess: () => navigate(getPath(kind)) }),
  };
}
