import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import type { RootRouteParams } from '../../routes';
import { SecondaryButton } from '../SecondaryButton';

export function ReportButton({
  itemType,
  itemId,
}: RootRouteParams['ReportForm']) {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();

  return (
    <SecondaryButton
      icon={Flag}
      label={t(`report.actions.${itemType}`)}
      onPress={() => navigation.navigate('ReportForm', { itemType, itemId })}
    />
  );
}
