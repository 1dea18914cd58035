import { useUnhandledMutationErrors } from '@damla/common/api/useUnhandledMutationErrors';
import { Progress } from '@mantine/core';
import { ModalsProvider } from '@mantine/modals';
import { Notifications } from '@mantine/notifications';
import { useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration, useNavigation } from 'react-router';
import { showErrorToast } from '../components/showToast';
import { useIsImportingDialog } from '../forms/useLazyDialog';
import classes from './shell.module.css';

export function RootLayout() {
  const { t } = useTranslation('components');
  const isLoadingPage = useNavigation().state === 'loading';
  const isImportingDialog = useIsImportingDialog();
  useUnhandledMutationErrors(showErrorToast);

  return (
    <ModalsProvider>
      {(isLoadingPage || isImportingDialog) && (
        <Progress
          className={classes.pageProgress}
          value={100}
          size="xs"
          animated
          aria-label={t('loading')}
        />
      )}
      <Outlet />
      <Notifications position="bottom-center" />
      <ScrollRestoration />
    </ModalsProvider>
  );
}
