import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { ContentCard } from '../../../components/ContentCard';
import { InfoRow } from '../../../components/InfoRow';
import { TextLink } from '../../../components/TextLink';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { type MapPin, type MapViewProps, useServices } from '../../../services';
import { spacingScale } from '../../../theme/spacingScale';
import { useTheme } from '../../../theme/useTheme';
import { getMapBounds } from '../mapBounds';

const NO_PINS: MapPin[] = [];

interface EventsMapProps extends Pick<
  MapViewProps,
  | 'userPosition'
  | 'topInset'
  | 'bottomInset'
  | 'selectedPinIds'
  | 'onSelectPins'
> {
  pins: MapPin[] | undefined;
}

export function EventsMap({ pins = NO_PINS, ...mapProps }: EventsMapProps) {
  const { t } = useTranslation(['events', 'components']);
  const { MapView } = useServices().map;
  const { colorScheme, isReducedMotion } = useTheme();
  const { cityDetails } = useCurrentUser();
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  const centre = mapProps.userPosition ?? cityDetails;
  const bounds = useMemo(
    () => centre && getMapBounds(centre, pins),
    [centre, pins],
  );
  useAnnouncement(hasFailed ? t('map.failed') : undefined);

  function reloadMap() {
    setHasFailed(false);
    setAttemptCount(attemptCount + 1);
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      {bounds && (
        <MapView
          key={attemptCount}
          {...mapProps}
          bounds={bounds}
          pins={pins}
          colorScheme={colorScheme}
          isReducedMotion={isReducedMotion}
          onLoad={() => setHasFailed(false)}
          onLoadError={() => setHasFailed(true)}
        />
      )}
      {hasFailed && (
        <ContentCard
          role="status"
          variant="raised"
          style={[styles.failure, { top: mapProps.topInset }]}
        >
          <InfoRow
            icon={MapPinOff}
            title={t('map.failed')}
            subtitle={t('map.failedHint')}
            action={
              <TextLink label={t('components:retry')} onPress={reloadMap} />
            }
          />
        </ContentCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {
    position: 'absolute',
    start: spacingScale.lg,
    end: spacingScale.lg,
  },
});
