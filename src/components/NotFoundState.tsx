import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { NotFoundIllustration } from './illustrations/NotFoundIllustration';

export function NotFoundState() {
  const { t } = useTranslation('components');
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration={<NotFoundIllustration />}
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={
        navigation.canGoBack()
          ? { label: t('notFound.action'), onPress: navigation.goBack }
          : undefined
      }
    />
  );
}
