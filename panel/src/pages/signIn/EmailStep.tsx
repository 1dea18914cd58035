import { Button, Stack, Text, Title } from '@mantine/core';
import { Mail } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { zSignInMailRequest } from '../../api/generated/zod.gen';
import { ErrorBanner } from '../../components/ErrorBanner';
import { TextField } from '../../forms/TextField';
import { useApiForm } from '../../forms/useApiForm';
import { useSendSignInMail } from '../../session/signInRequests';

export function EmailStep({ onSent }: { onSent: (email: string) => void }) {
  const { t } = useTranslation('signIn');
  const sendSignInMail = useSendSignInMail();
  const form = useApiForm({
    schema: zSignInMailRequest.pick({ email: true }),
    defaultValues: { email: '' },
    sendRequest: ({ email }) => sendSignInMail(email).then(() => email),
    onSuccess: onSent,
  });

  return (
    <form noValidate onSubmit={form.submitForm}>
      <Stack>
        <Title>{t('email.title')}</Title>
        <Text c="neutral">{t('email.message')}</Text>
        <TextField
          control={form.control}
          name="email"
          type="email"
          label={t('email.label')}
          leftSection={<Mail />}
          autoComplete="email"
          autoFocus
        />
        {form.errorMessage && <ErrorBanner>{form.errorMessage}</ErrorBanner>}
        <Button type="submit" loading={form.isSaving}>
          {t('email.submit')}
        </Button>
      </Stack>
    </form>
  );
}
