import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { GroupedCard } from '../../../components/GroupedCard';
import { ListRow } from '../../../components/ListRow';
import { Monogram } from '../../../components/Monogram';
import { ThemedText } from '../../../components/ThemedText';

export function ProfileCard() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { displayName } = useCurrentUser();

  return (
    <GroupedCard>
      <ListRow
        leading={
          <Monogram name={displayName} shape="circle" tone="brand" size={56} />
        }
        title={<ThemedText variant="subheading">{displayName}</ThemedText>}
        subtitle={t('profile.summary')}
        onPress={() => navigation.navigate('ProfileForm')}
      />
    </GroupedCard>
  );
}
