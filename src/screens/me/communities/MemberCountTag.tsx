import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StatusTag } from '../../../components/StatusTag';

export function MemberCountTag({ memberCount }: { memberCount: number }) {
  const { t } = useTranslation('communities');
  return (
    <StatusTag
      tone="success"
      icon={Users}
      label={t('memberCount', { count: memberCount })}
    />
  );
}
