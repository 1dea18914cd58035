import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { GroupedCard } from '../../../components/GroupedCard';
import { AlertMailSwitch } from '../../../components/notifications/AlertMailSwitch';
import { SwitchRow } from '../../../components/SwitchRow';
import { ThemedText } from '../../../components/ThemedText';
import { useRuntime } from '../../../runtimeContext';

export function ClosedAppOptions() {
  const { t } = useTranslation('inbox');
  const { backgroundConnection, services } = useRuntime();
  const connection = useStore(backgroundConnection.store);

  return (
    <>
      <GroupedCard>
        <AlertMailSwitch />
        {services.backgroundWork.foregroundService && (
          <SwitchRow
            icon={Zap}
            title={t('connection.title')}
            subtitle={t('connection.description')}
            value={connection.isEnabled}
            onValueChange={isEnabled =>
              backgroundConnection.store.setState({ isEnabled })
            }
          />
        )}
      </GroupedCard>
      {!connection.isEnabled && (
        <ThemedText variant="caption" color="caption">
          {t('preferences.delayNote')}
        </ThemedText>
      )}
    </>
  );
}
