import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { getUnreadCountOptions } from '../../api/generated/@tanstack/react-query.gen';
import { IconButton } from '../IconButton';

export function InboxButton() {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const count = useQuery(getUnreadCountOptions()).data?.count;

  return (
    <IconButton
      variant="header"
      icon={Bell}
      label={count ? t('openWithUnread', { count }) : t('title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
