import Nfc from 'lucide-react-native/icons/nfc';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { BottomSheet } from '../../../components/BottomSheet';
import { SuccessEmblem } from '../../../components/SuccessEmblem';
import { ThemedText } from '../../../components/ThemedText';
import { useServices } from '../../../services';
import type { NfcControls } from '../hooks/useNfc';

export function NfcSheet({ isOpen, isEnabled, close }: NfcControls) {
  const { t } = useTranslation(['checkin', 'components']);
  const { nfc } = useServices();

  function openSettings() {
    close();
    nfc.openSettings();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t(isEnabled ? 'nfc.title' : 'nfc.disabledTitle')}
      onClose={close}
      footer={
        isEnabled ? (
          <ActionButton
            label={t('components:cancel')}
            variant="outline"
            tone="neutral"
            onPress={close}
          />
        ) : (
          <ActionButton
            label={t('components:openSettings')}
            onPress={openSettings}
          />
        )
      }
    >
      <SuccessEmblem
        icon={Nfc}
        tone={isEnabled ? 'brand' : 'neutral'}
        size={132}
      />
      <ThemedText color="secondary" isCentered>
        {t(isEnabled ? 'nfc.prompt' : 'nfc.disabledMessage')}
      </ThemedText>
    </BottomSheet>
  );
}
