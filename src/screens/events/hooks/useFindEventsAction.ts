import { useTranslation } from 'react-i18next';
import type { ActionButtonProps } from '../../../components/ActionButton';
import { useOpenTab } from '../../../components/useOpenTab';

/** The button that returns to the Events tab. */
export function useFindEventsAction(): ActionButtonProps {
  const { t } = useTranslation('events');
  const openTab = useOpenTab();

  return {
    label: t('findEvents'),
    onPress: () => openTab('Events'),
  };
}
