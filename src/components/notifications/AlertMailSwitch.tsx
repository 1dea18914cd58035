import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../auth/useCurrentUser';
import { SwitchRow } from '../SwitchRow';
import { useAlertPreferences } from './useAlertPreferences';

export function AlertMailSwitch() {
  const { t } = useTranslation('inbox');
  const { email } = useCurrentUser();
  const { preferences, updatePreferences } = useAlertPreferences();

  function getDisabledReason(): string | undefined {
    if (!email) {
      return t('mail.noAddress');
    }
    return preferences.scope === 'off' ? t('mail.alertsOff') : undefined;
  }

  return (
    <SwitchRow
      icon={Mail}
      title={t('mail.title')}
      subtitle={t('mail.description')}
      value={preferences.isMailEnabled ?? false}
      requiresNetwork
      disabledReason={getDisabledReason()}
      onValueChange={isMailEnabled => updatePreferences({ isMailEnabled })}
    />
  );
}
