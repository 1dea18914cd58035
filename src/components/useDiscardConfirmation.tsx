import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardConfirmation {
  /** The screen must render this element. */
  discardDialog: ReactElement;
  /** Skips the confirmation. Call it before navigating away after a save. */
  allowLeaving: () => void;
}

/** Asks for confirmation before any navigation removes a screen with unsaved changes. */
export function useDiscardConfirmation(
  hasUnsavedChanges: boolean,
): DiscardConfirmation {
  const { t } = useTranslation('components');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  function allowLeaving() {
    isLeavingAllowed.current = true;
  }

  function discardChanges() {
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  const discardDialog = (
    <ConfirmDialog
      isOpen={blockedAction !== undefined}
      tone="danger"
      icon={PencilOff}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(undefined)}
    />
  );

  return { discardDialog, allowLeaving };
}
