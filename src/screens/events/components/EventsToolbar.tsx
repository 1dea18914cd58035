import { isolateText } from '@damla/common/bidi';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { spacingScale } from '../../../theme/spacingScale';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';
import type { RadiusKm } from '../searchRadius';
import { RadiusSheet } from './RadiusSheet';
import { ToolbarButton } from './ToolbarButton';

interface EventsToolbarProps extends Pick<ViewProps, 'onLayout'> {
  radiusKm: RadiusKm;
  isAroundCityCentre: boolean;
  onChangeRadius: (radiusKm: RadiusKm) => void;
}

export function EventsToolbar({
  radiusKm,
  isAroundCityCentre,
  onChangeRadius,
  onLayout,
}: EventsToolbarProps) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowLayout();
  const { cityDetails } = useCurrentUser();
  const [isChoosingRadius, setIsChoosingRadius] = useState(false);
  const centreName = isAroundCityCentre
    ? isolateText(cityDetails?.name ?? '')
    : t('nearby.nearYou');

  return (
    <View
      style={[styles.toolbar, { paddingTop: insets.top + spacingScale.sm }]}
      onLayout={onLayout}
    >
      <ToolbarButton
        icon={isAroundCityCentre ? MapPin : Navigation}
        label={`${centreName} · ${t('distance', { km: radiusKm })}`}
        trailingIcon={ChevronDown}
        onPress={() => setIsChoosingRadius(true)}
      />
      <ToolbarButton
        icon={Ticket}
        label={t('tickets.title')}
        isLabelHidden={isNarrow}
        onPress={() => navigation.navigate('TicketList')}
      />
      <RadiusSheet
        isOpen={isChoosingRadius}
        value={radiusKm}
        onChange={onChangeRadius}
        onClose={() => setIsChoosingRadius(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.lg,
    paddingBottom: spacingScale.sm,
    pointerEvents: 'box-none',
  },
});
