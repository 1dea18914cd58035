import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes';
import { NewRequestFlow } from './components/NewRequestFlow';
import { RequestLoader } from './components/RequestLoader';

export function BloodRequestFormScreen({
  route,
}: ScreenProps<'BloodRequestForm'>) {
  const { t } = useTranslation('blood');

  if (!route.params) {
    return <NewRequestFlow />;
  }
  return (
    <RequestLoader
      title={t('form.title')}
      requestId={route.params.repostedRequestId}
    >
      {source => <NewRequestFlow source={source} />}
    </RequestLoader>
  );
}
