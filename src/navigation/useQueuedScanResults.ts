import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '../components/showToast';
import { useRuntime } from '../runtimeContext';
import { isCheckedIn } from '../sync/checkin/scanStatus';

/** Tell the user the server's answer to a queued scan, on whichever screen they are. */
export function useQueuedScanResults(): void {
  const { t } = useTranslation('checkin');
  const { scanQueue } = useRuntime();
  const navigation = useNavigation();
  const scan = useStore(scanQueue.store, ({ items }) =>
    items.find(item => item.status !== 'pending' && !item.isAwaited),
  );

  useEffect(() => {
    if (!scan) {
      return;
    }
    scanQueue.removeScan(scan.payload);
    if (!isCheckedIn(scan)) {
      navigation.navigate('CheckinResult', scan);
    } else if (navigation.getState()?.routes.at(-1)?.name === 'CheckinResult') {
      navigation.navigate('CheckinResult', { ...scan, status: 'checked_in' });
    } else {
      showToast({
        tone: 'success',
        title: t('result.checkedIn'),
        message: t('result.queuedScanAccepted'),
      });
    }
  }, [scan, scanQueue, navigation, t]);
}
