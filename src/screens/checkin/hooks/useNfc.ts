import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/showToast';
import { type NfcService, useServices } from '../../../services';

export type NfcControls = ReturnType<typeof useNfc>;

/** The state of a request for a tag, which `NfcSheet` displays. */
export function useNfc() {
  const { t } = useTranslation('checkin');
  const { nfc } = useServices();
  const [isSupported, setIsSupported] = useState(false);
  const [isEnabled, setIsEnabled] = useState(true);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    nfc.getStatus().then(status => setIsSupported(status !== 'unsupported'));
  }, [nfc]);

  useEffect(
    () => () => {
      if (isOpen) {
        nfc.cancelRequest();
      }
    },
    [nfc, isOpen],
  );

  /** Resolves to null if NFC is off, the user cancels, or the tag fails. */
  async function requestTag<Result>(
    operation: (service: NfcService, prompt: string) => Promise<Result | null>,
  ): Promise<Result | null> {
    const status = await nfc.getStatus();
    setIsEnabled(status === 'enabled');
    setIsOpen(true);
    if (status !== 'enabled') {
      return null;
    }
    try {
      return await operation(nfc, t('nfc.prompt'));
    } catch {
      showToast({ tone: 'danger', message: t('nfc.failed') });
      return null;
    } finally {
      setIsOpen(false);
    }
  }

  return {
    isSupported,
    isEnabled,
    isOpen,
    requestTag,
    close: () => setIsOpen(false),
  };
}
