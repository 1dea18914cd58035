import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../theme/spacingScale';
import { InlineIcon } from './InlineIcon';
import { ThemedText, type ThemedTextProps } from './ThemedText';

interface OrganisationNameProps extends Pick<
  ThemedTextProps,
  'variant' | 'color'
> {
  name: string;
  isVerified: boolean;
}

/** Belongs inside a control or an `accessible` view, whose name then includes the badge's label. */
export function OrganisationName({
  name,
  isVerified,
  variant = 'label',
  color = 'brand',
}: OrganisationNameProps) {
  const { t } = useTranslation('opportunities');

  return (
    <View style={styles.row}>
      <ThemedText variant={variant} color={color} style={styles.name}>
        {name}
      </ThemedText>
      {isVerified && (
        <View role="img" aria-label={t('verified')}>
          <InlineIcon icon={BadgeCheck} size={15} color="brand" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.xs },
  name: { flexShrink: 1 },
});
