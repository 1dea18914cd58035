import { Button, Group, Stack } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../components/ErrorBanner';
import classes from './Form.module.css';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import type { FormSubmission } from './useApiForm';

export interface FormProps {
  form: FormSubmission;
  /** Defaults to "Save". */
  submitLabel?: string;
  /** Displayed beside the buttons while the form is saving. */
  progress?: ReactNode;
  onCancel?: () => void;
}

/** Fields, the form's error and its buttons. Leaving with unsaved changes asks first. */
export function Form({
  form,
  submitLabel,
  progress,
  onCancel,
  children,
}: PropsWithChildren<FormProps>) {
  const { t } = useTranslation('components');

  return (
    <form noValidate onSubmit={form.submitForm}>
      <Stack gap="lg">
        {children}
        <Stack gap="sm" className={classes.footer}>
          {form.errorMessage && <ErrorBanner>{form.errorMessage}</ErrorBanner>}
          <Group justify="flex-end" gap="xs">
            {form.isSaving && progress}
            {onCancel && (
              <Button
                variant="default"
                disabled={form.isSaving}
                onClick={onCancel}
              >
                {t('cancel')}
              </Button>
            )}
            <Button type="submit" miw={112} loading={form.isSaving}>
              {submitLabel ?? t('save')}
            </Button>
          </Group>
        </Stack>
      </Stack>
      {form.isDirty && <UnsavedChangesGuard />}
    </form>
  );
}
