import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import type { RootRouteParams } from '../../routes';
import { ActionButton } from '../ActionButton';

export function ReportButton({
  itemType,
  itemId,
}: RootRouteParams['ReportForm']) {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();

  return (
    <ActionButton
      variant="ghost"
      tone="neutral"
      size="small"
      icon={Flag}
      label={t(`report.actions.${itemType}`)}
      onPress={() => navigation.navigate('ReportForm', { itemType, itemId })}
    />
  );
}
