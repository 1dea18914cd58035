import Cloud from 'lucide-react-native/icons/cloud';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WeatherCondition, WeatherDayResponse } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { cornerRadii } from '../../theme/cornerRadii';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacingScale } from '../../theme/spacingScale';
import { MAX_HEADER_FONT_SCALE } from '../../theme/textStyles';
import { type IconComponent, ThemedIcon } from '../ThemedIcon';
import { ThemedText } from '../ThemedText';

const CONDITION_ICONS: Record<WeatherCondition, IconComponent> = {
  clear: Sun,
  partly_cloudy: CloudSun,
  cloudy: Cloud,
  fog: CloudFog,
  rain: CloudRain,
  snow: CloudSnow,
  thunderstorm: CloudLightning,
};

interface WeatherDayProps {
  day: WeatherDayResponse;
  isStartDay: boolean;
}

export function WeatherDay({ day, isStartDay }: WeatherDayProps) {
  const { t } = useTranslation('opportunities');
  const { formatCalendarDate, formatNumber } = useFormatters();
  const styles = useStyles();
  const date = formatCalendarDate(day.date, 'UTC');
  const temperature = `${formatNumber(day.maxTemperatureC)}°`;
  const condition = t(`weather.conditions.${day.condition}`);

  return (
    <View
      accessible
      role="img"
      aria-label={t(isStartDay ? 'weather.startDay' : 'weather.day', {
        date,
        condition,
        temperature,
      })}
      style={[styles.day, isStartDay && styles.startDay]}
    >
      <ThemedText
        variant="caption"
        color={isStartDay ? 'brand' : 'caption'}
        isCentered
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {date}
      </ThemedText>
      <View style={styles.forecast}>
        <ThemedIcon
          icon={CONDITION_ICONS[day.condition] ?? CONDITION_ICONS.cloudy}
          color={day.condition === 'clear' ? 'warning' : 'secondary'}
        />
        <ThemedText variant="labelStrong" isLeftToRight>
          {temperature}
        </ThemedText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  day: {
    flex: 1,
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: spacingScale.xxs,
    paddingHorizontal: spacingScale.xs,
    paddingVertical: spacingScale.sm,
    borderRadius: cornerRadii.md,
  },
  startDay: { backgroundColor: tones.brand.tint },
  forecast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
  },
}));
