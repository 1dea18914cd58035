import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getConfigOptions,
  getWeatherOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { toIsoDate } from '@damla/common/timeZones';
import { spacingScale } from '../../theme/spacingScale';
import { ContentCard } from '../ContentCard';
import { TextLink } from '../TextLink';
import { useOpenLink } from '../useOpenLink';
import type { Opportunity } from './opportunity';
import { WeatherDay } from './WeatherDay';

/** The next three days at the opportunity's location. Renders nothing without a forecast. */
export function WeatherStrip({ opportunity }: { opportunity: Opportunity }) {
  const { t } = useTranslation('opportunities');
  const { openUrl } = useOpenLink();
  const { lat, lon, startAt, timeZone } = opportunity;
  const { data: config } = useQuery(getConfigOptions());
  const { data: forecast, isError } = useQuery({
    ...getWeatherOptions({ query: { lat, lon } }),
    enabled: config?.features.weather === true,
    meta: { isPersisted: false },
  });
  if (!forecast || isError) {
    return null;
  }

  return (
    <View>
      <ContentCard style={styles.days}>
        {forecast.days.map(day => (
          <WeatherDay
            key={day.date}
            day={day}
            isStartDay={day.date === toIsoDate(startAt, timeZone)}
          />
        ))}
      </ContentCard>
      <TextLink
        role="link"
        variant="caption"
        color="caption"
        label={t('weather.attribution', { name: forecast.attribution.name })}
        style={styles.attribution}
        onPress={() => openUrl(forecast.attribution.url)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', padding: spacingScale.xs },
  attribution: {
    alignSelf: 'flex-end',
    marginTop: -spacingScale.xs,
    marginBottom: -spacingScale.sm,
  },
});
