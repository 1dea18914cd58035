import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { GroupedCard } from '../../../components/GroupedCard';
import { ListRow } from '../../../components/ListRow';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { volunteerCardSource } from '../../../components/wallet/passSources';
import { useSavePass } from '../../../components/wallet/useSavePass';
import { VolunteerCard } from './VolunteerCard';

const EXPLANATIONS = [
  { name: 'offline', icon: Wallet },
  { name: 'totals', icon: RefreshCw },
  { name: 'privacy', icon: ShieldCheck },
] as const;

export function VolunteerCardScreen() {
  const { t } = useTranslation('wallet');
  const { destination, savePass, isSaving } = useSavePass(volunteerCardSource);

  return (
    <ScreenLayout
      isScrollable
      title={t('card.title')}
      footer={
        destination && (
          <ActionButton
            requiresNetwork
            icon={destination === 'file' ? Download : Wallet}
            label={t(`addTo.${destination}`)}
            isLoading={isSaving}
            onPress={savePass}
          />
        )
      }
    >
      <VolunteerCard />
      {destination === 'file' && (
        <NoticeBanner title={t('file.title')} message={t('file.message')} />
      )}
      <GroupedCard>
        {EXPLANATIONS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`card.${name}.title`)}
            subtitle={t(`card.${name}.description`)}
          />
        ))}
      </GroupedCard>
    </ScreenLayout>
  );
}
