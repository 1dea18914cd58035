import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ActionButtonProps } from '../../../components/ActionButton';

/** The button that returns to the Events tab. */
export function useFindEventsAction(): ActionButtonProps {
  const { t } = useTranslation('events');
  const navigation = useNavigation();

  return {
    label: t('findEvents'),
    onPress: () =>
      navigation.navigate('Tabs', { screen: 'Events' }, { pop: true }),
  };
}
