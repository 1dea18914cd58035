import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { GroupedCard } from '../../../components/GroupedCard';
import { ListRow } from '../../../components/ListRow';
import { SignOutDialog } from '../../../components/profile/SignOutDialog';
import { SectionHeader } from '../../../components/SectionHeader';

export function AccountSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { email } = useCurrentUser();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <>
      <SectionHeader title={t('sections.account')} />
      <GroupedCard>
        <ListRow
          icon={LogOut}
          tone="neutral"
          title={t('signOut.action')}
          subtitle={email ?? undefined}
          onPress={() => setIsSignOutOpen(true)}
        />
        <ListRow
          isDestructive
          icon={Trash}
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </GroupedCard>
      <SignOutDialog
        isOpen={isSignOutOpen}
        message={t('signOut.description')}
        onCancel={() => setIsSignOutOpen(false)}
      />
    </>
  );
}
