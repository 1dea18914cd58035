import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAuth } from '../auth/useAuth';
import { showToast } from '../components/showToast';
import { useOpenItem } from '../itemRoutes';
import { useRuntime } from '../runtimeContext';

/** Navigate to what a link asked for, once the screens of the current auth status are mounted. */
export function useIncomingLinks(): void {
  const { t } = useTranslation('shell');
  const { incomingLinks, sharedItems } = useRuntime();
  const { pendingItem, signInToken } = useStore(incomingLinks.store);
  const { status } = useAuth();
  const navigation = useNavigation();
  const openItem = useOpenItem();

  useEffect(() => {
    if (!signInToken) {
      return;
    }
    incomingLinks.clearSignInToken();
    if (status === 'signedOut') {
      navigation.navigate('SignInLink', { token: signInToken });
    } else {
      // Following it would let anyone's link switch this phone to their account.
      showToast({ tone: 'brand', message: t('links.alreadySignedIn') });
    }
  }, [incomingLinks, navigation, signInToken, status, t]);

  useEffect(() => {
    if (!pendingItem || status !== 'signedIn') {
      return;
    }
    incomingLinks.clearPendingItem();
    if (pendingItem.isShared) {
      sharedItems.addItem(pendingItem);
    }
    openItem(pendingItem.type, pendingItem.id);
  }, [incomingLinks, openItem, pendingItem, sharedItems, status]);
}
