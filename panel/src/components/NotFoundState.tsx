import { Button } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { Compass } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmptyState } from './EmptyState';

export function NotFoundState() {
  const { t } = useTranslation('components');

  useDocumentTitle(`${t('notFound.title')} · Damla`);

  return (
    <EmptyState
      icon={Compass}
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={
        <Button component={Link} to="/">
          {t('notFound.action')}
        </Button>
      }
    />
  );
}
