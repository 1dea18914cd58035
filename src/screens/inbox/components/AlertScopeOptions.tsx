import { useIsOnline } from '@damla/common/api/useIsOnline';
import BellOff from 'lucide-react-native/icons/bell-off';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { AlertScope } from '../../../api/generated';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { useAlertPreferences } from '../../../components/notifications/useAlertPreferences';
import { OptionCard } from '../../../components/OptionCard';
import { RadioGroup } from '../../../components/pickers/RadioGroup';

const SCOPE_ICONS = { all_cities: Globe, own_city: MapPin, off: BellOff };

export function AlertScopeOptions() {
  const { t } = useTranslation('inbox');
  const city = useCurrentUser().cityDetails?.name;
  const { preferences, updatePreferences } = useAlertPreferences();
  const isOnline = useIsOnline();

  return (
    <RadioGroup label={t('preferences.bloodCalls')}>
      {Object.values(AlertScope).map(scope => (
        <OptionCard
          key={scope}
          icon={SCOPE_ICONS[scope]}
          title={t(`scopes.${scope}.title`)}
          subtitle={t(`scopes.${scope}.description`, { city })}
          isSelected={scope === preferences.scope}
          isDisabled={!isOnline}
          onPress={() => updatePreferences({ scope })}
        />
      ))}
    </RadioGroup>
  );
}
