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
  /** For a reason that is already visible, such as the offline banner. */
  isDisabled?: boolean;
  onPress: () => void;
  'aria-label'?: string;
}

export function OptionCard({
  isSelected,
  isDisabled = false,
  onPress,
  'aria-label': accessibleName,
  style,
  ...rowProps
}: OptionCardProps) {
  const styles = useStyles();

  return (
    <ContentCard
      role="radio"
      aria-label={accessibleName}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.card,
        isSelected && styles.selectedCard,
        isDisabled && styles.disabledCard,
        style,
      ]}
    >
      <InfoRow
        {...rowProps}
        subtitleColor="secondary"
        isOnTint={isSelected}
        trailing={
          <View
            style={[styles.indicator, isSelected && styles.selectedIndicator]}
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
  disabledCard: { opacity: 0.5 },
  indicator: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.full,
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
  },
  selectedIndicator: {
    borderColor: tones.brand.fill,
    backgroundColor: tones.brand.fill,
  },
}));
