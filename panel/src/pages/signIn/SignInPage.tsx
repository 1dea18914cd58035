import { Group, Paper, Stack } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'react-router';
import { LanguageMenu } from '../../components/LanguageMenu';
import { Logo } from '../../components/Logo';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { LinkStep } from './LinkStep';
import { ProductSummary } from './ProductSummary';
import classes from './signIn.module.css';

export function SignInPage() {
  const { t } = useTranslation('signIn');
  const token = new URLSearchParams(useLocation().hash.slice(1)).get('token');
  const [recipient, setRecipient] = useState<string | null>(null);
  useDocumentTitle(`${t('submit')} · Damla`);

  function renderStep() {
    if (token) {
      return <LinkStep key={token} token={token} />;
    }
    return recipient ? (
      <CodeStep email={recipient} onBack={() => setRecipient(null)} />
    ) : (
      <EmailStep onSent={setRecipient} />
    );
  }

  return (
    <Paper radius={0} className={classes.page}>
      <Stack component="main" p="xl">
        <Group justify="space-between">
          <Logo />
          <LanguageMenu />
        </Group>
        <Stack w="100%" maw={380} m="auto" pb={64}>
          {renderStep()}
        </Stack>
      </Stack>
      <ProductSummary />
    </Paper>
  );
}
