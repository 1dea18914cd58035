import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes';
import { NewRequestFlow } from './components/NewRequestFlow';
import { RequestLoader } from './components/RequestLoader';

export function BloodRequestFormScreen({
  route,
  navigation,
}: ScreenProps<'BloodRequestForm'>) {
  const { t } = useTranslation('blood');

  function showConfirmation(requestId: string) {
    navigation.replace('BloodRequestPublished', { requestId });
  }

  if (!route.params) {
    return <NewRequestFlow onPublished={showConfirmation} />;
  }
  return (
    <RequestLoader
      title={t('form.title')}
      requestId={route.params.repostedRequestId}
    >
      {source => (
        <NewRequestFlow source={source} onPublished={showConfirmation} />
      )}
    </RequestLoader>
  );
}
