import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { ChipRow } from '../../../components/ChipRow';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { useCommunities } from '../hooks/useCommunities';

interface ScopeChipsProps {
  scope: string;
  onChange: (scope: string) => void;
}

export function ScopeChips({ scope, onChange }: ScopeChipsProps) {
  const { t } = useTranslation(['me', 'communities']);
  const navigation = useNavigation();
  const { cityDetails } = useCurrentUser();
  const communities = useCommunities();
  const options = [
    ...communities,
    ...(cityDetails ? [{ id: 'city', name: cityDetails.name }] : []),
    { id: 'communities', name: t('leaderboard.allCommunities') },
  ];

  return (
    <ChipRow>
      {options.map(({ id, name }) => (
        <ChoiceChip
          key={id}
          role="radio"
          label={name}
          isSelected={id === scope}
          onPress={() => onChange(id)}
        />
      ))}
      {communities.length === 0 && (
        <ChoiceChip
          role="button"
          icon={Plus}
          label={t('communities:join.title')}
          onPress={() => navigation.navigate('CommunityJoinForm')}
        />
      )}
    </ChipRow>
  );
}
