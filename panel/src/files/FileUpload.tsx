import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { FilePicker } from './FilePicker';
import type { FileRules } from './fileRules';
import { createUploadOptions, type UploadOptions } from './uploadOptions';
import { useFileMessages } from './useFileMessages';

interface FileUploadProps<Result> {
  label: string;
  rules: FileRules;
  /** Calls a generated SDK function with `options`, which hold the body, spread into its argument. */
  sendRequest: (options: UploadOptions) => Promise<Result>;
  invalidates?: readonly string[];
  onSuccess?: (result: Result, file: File) => void;
}

/** Sends a file as soon as it is picked, with progress. A refusal is displayed below it. */
export function FileUpload<Result>({
  label,
  rules,
  sendRequest,
  invalidates,
  onSuccess,
}: FileUploadProps<Result>) {
  const { getUploadErrorMessage } = useFileMessages(rules);
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    mutationFn: (file: File) =>
      sendRequest(createUploadOptions(file, setProgress)),
    meta: { invalidates, isErrorHandled: true },
    onMutate: () => setProgress(0),
    onSuccess,
  });

  return (
    <FilePicker
      label={label}
      rules={rules}
      onPick={upload.mutate}
      progress={upload.isPending ? progress : undefined}
      error={upload.isError ? getUploadErrorMessage(upload.error) : undefined}
    />
  );
}
