import { isolateLeftToRight } from '@damla/common/bidi';
import { Button, Group, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { CodeEntry } from '../../session/CodeEntry';
import { ResendButton } from '../../session/ResendButton';
import { useOpenRequestedPage } from './useOpenRequestedPage';

export function CodeStep({
  email,
  onBack,
}: {
  email: string;
  onBack: () => void;
}) {
  const { t } = useTranslation('signIn');
  const openRequestedPage = useOpenRequestedPage();

  return (
    <>
      <Title>{t('code.title')}</Title>
      <Text c="neutral">
        {t('code.message', { email: isolateLeftToRight(email) })}
      </Text>
      <CodeEntry email={email} onSignedIn={openRequestedPage} />
      <Group justify="space-between" gap="0 1.5rem">
        <ResendButton email={email} />
        <Button variant="subtle" px="xs" mx={-8} onClick={onBack}>
          {t('code.changeEmail')}
        </Button>
      </Group>
    </>
  );
}
