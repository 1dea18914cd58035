import { toApiError } from '@damla/common/api/ApiError';
import {
  useErrorMessage,
  useFieldErrorMessage,
} from '@damla/common/api/useErrorMessage';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { BaseSyntheticEvent } from 'react';
import { flushSync } from 'react-dom';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { isSessionRejected } from '../api/httpClient';
import { describeIssue } from './validation';

interface ApiFormOptions<Values extends FieldValues, Output, Result> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  sendRequest: (output: Output) => Promise<Result>;
  /** OpenAPI tags to refetch before `onSuccess`. */
  invalidates?: readonly string[];
  /** Maps a request field to the form field that displays its error, where their names differ. */
  fieldAliases?: Record<string, NoInfer<FieldPath<Values>>>;
  onSuccess?: (result: Result) => void;
}

/** What `Form` and `FormDialog` need of a form. */
export interface FormSubmission {
  submitForm: (event?: BaseSyntheticEvent) => void;
  isSaving: boolean;
  isDirty: boolean;
  /** A failure that belongs to no field. */
  errorMessage?: string;
}

export type ApiForm<
  Values extends FieldValues,
  Output = Values,
> = UseFormReturn<Values, unknown, Output> & FormSubmission;

/** A form that validates with `schema`, sends a request, and puts the server's errors beside their fields. */
export function useApiForm<Values extends FieldValues, Output, Result>({
  schema,
  defaultValues,
  sendRequest,
  invalidates,
  fieldAliases = {},
  onSuccess,
}: ApiFormOptions<Values, Output, Result>): ApiForm<Values, Output> {
  const { t } = useTranslation(['components', 'common']);
  const getErrorMessage = useErrorMessage();
  const getFieldErrorMessage = useFieldErrorMessage();
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema, { error: issue => describeIssue(issue, t) }),
    defaultValues,
  });

  function showServerError(error: unknown): void {
    const fieldErrors = Object.entries(toApiError(error).fields)
      .map(([name, reason]) => ({
        path: fieldAliases[name] ?? (name as FieldPath<Values>),
        reason,
      }))
      .filter(({ path }) => form.getValues(path) !== undefined);
    for (const { path, reason } of fieldErrors) {
      form.setError(
        path,
        { type: reason, message: getFieldErrorMessage(reason) },
        { shouldFocus: true },
      );
    }
    // A 401 opens the sign-in dialog, after which its message would be outdated.
    if (fieldErrors.length === 0 && !isSessionRejected(error)) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  }

  const mutation = useMutation({
    mutationFn: sendRequest,
    meta: { invalidates, isErrorHandled: true },
    onError: showServerError,
    onSuccess(result) {
      // `UnsavedChangesGuard` must unmount before `onSuccess` navigates.
      flushSync(() => form.reset(form.getValues()));
      onSuccess?.(result);
    },
  });

  return {
    ...form,
    submitForm: form.handleSubmit(output => mutation.mutate(output)),
    isSaving: mutation.isPending,
    isDirty: form.formState.isDirty,
    errorMessage: form.formState.errors.root?.message,
  };
}
