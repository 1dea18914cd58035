import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '../../../components/NoticeBanner';

/** Its link opens the user's requests above the form, which keeps the draft. */
export function OpenRequestLimitNotice({
  tone,
}: {
  tone: 'warning' | 'danger';
}) {
  const { t } = useTranslation(['blood', 'common']);
  const navigation = useNavigation();

  return (
    <NoticeBanner
      tone={tone}
      message={t('common:errors.open_request_limit_reached')}
      action={{
        label: t('history.title'),
        onPress: () => navigation.navigate('BloodRequestHistory'),
      }}
    />
  );
}
