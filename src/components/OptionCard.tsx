import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { controlSizes } from '../theme/controlSizes';
import { cornerRadii } from '../theme/cornerRadii';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacingScale } from '../theme/spacingScale';
import { ContentCard } from './ContentCard';
import { InfoRow, type InfoRowProps } from './InfoRow';
import { ThemedIcon } from './ThemedIcon';

interface OptionCardProps extends Omit<InfoRowProps, 'trailing'> {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  'aria-label'?: string;
}

export function OptionCard({
  isSelected,
  onPress,
  role = 'radio',
  'aria-label': accessibleName,
  style,
  ...rowProps
}: OptionCardProps) {
  const styles = useStyles();

  return (
    <ContentCard
      role={role}
      aria-label={accessibleName}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard, style]}
    >
      <InfoRow
        {...rowProps}
        subtitleColor="secondary"
        trailing={
          <View
            style={[
              styles.indicator,
              role === 'checkbox' && styles.squareIndicator,
              isSelected && styles.selectedIndicator,
            ]}
          >
            {isSelected && (
              <ThemedIcon
                icon={Check}
                size={14}
                strokeWidth={3}
                color="onFill"
              />
            )}
          </View>
        }
      />
    </ContentCard>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  card: {
    minHeight: controlSizes.height,
    justifyContent: 'center',
    paddingVertical: spacingScale.md,
  },
  selectedCard: {
    borderColor: tones.brand.accent,
    backgroundColor: tones.brand.tint,
  },
  indicator: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.full,
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
  },
  squareIndicator: { borderRadius: 6 },
  selectedIndicator: {
    borderColor: tones.brand.fill,
    backgroundColor: tones.brand.fill,
  },
}));
