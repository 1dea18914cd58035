import { isolateText } from '@damla/common/bidi';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ProductResponse } from '../../../api/generated';
import { ActionButton } from '../../../components/ActionButton';
import { ContentCard } from '../../../components/ContentCard';
import { Monogram } from '../../../components/Monogram';
import { PressableSurface } from '../../../components/PressableSurface';
import { ProgressBar } from '../../../components/ProgressBar';
import { StatusTag } from '../../../components/StatusTag';
import { ThemedText } from '../../../components/ThemedText';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacingScale } from '../../../theme/spacingScale';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';
import type { ShopFlow } from '../hooks/useShop';

interface ProductCardProps {
  product: ProductResponse;
  highestRate: number;
  shop: ShopFlow;
  hasBrand: boolean;
  isExpanded: boolean;
  onToggle: () => void;
}

export function ProductCard({
  product,
  highestRate,
  shop,
  hasBrand,
  isExpanded,
  onToggle,
}: ProductCardProps) {
  const { t } = useTranslation('give');
  const { formatPercent, formatShortMoney } = useFormatters();
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const isNarrow = useIsNarrowLayout();
  const { id: productId, brandId, brand, currency } = product;
  const rate = Number(product.donationRatePct);
  const price = formatShortMoney(product.price, currency);

  return (
    <ContentCard isPadded={false} style={isExpanded && styles.expandedCard}>
      <PressableSurface
        aria-expanded={isExpanded}
        style={styles.summary}
        onPress={onToggle}
      >
        <View style={isStacked ? styles.column : styles.row}>
          {hasBrand && !isNarrow && (
            <Monogram name={brand.name} imageUrl={brand.logoUrl} />
          )}
          <View style={!isStacked && styles.names}>
            <ThemedText
              variant="subheading"
              numberOfLines={isExpanded ? undefined : 2}
            >
              {product.name}
            </ThemedText>
            <ThemedText variant="caption" color="caption">
              {hasBrand
                ? `${isolateText(brand.name)} · ${isolateText(price)}`
                : price}
            </ThemedText>
          </View>
          <View style={!isStacked && styles.figures}>
            <ThemedText variant="heading" color="success">
              {formatPercent(rate)}
            </ThemedText>
            <ThemedText variant="caption" color="caption">
              {t('compare.estimate', {
                amount: formatShortMoney(product.estimatedDonation, currency),
              })}
            </ThemedText>
          </View>
        </View>
        <ProgressBar tone="success" value={rate} max={highestRate} />
      </PressableSurface>
      {isExpanded && (
        <View style={styles.actions}>
          <View style={styles.tagCell}>
            {rate === highestRate && (
              <StatusTag
                tone="success"
                icon={Trophy}
                label={t('compare.highest')}
              />
            )}
          </View>
          <ActionButton
            requiresNetwork
            size="small"
            label={t('shop.action')}
            trailingIcon={ExternalLink}
            isLoading={shop.isOpening}
            style={styles.button}
            onPress={() => shop.openShop({ brandId, productId })}
          />
        </View>
      )}
    </ContentCard>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  expandedCard: { borderColor: tones.success.accent },
  summary: { gap: spacingScale.md, padding: spacingScale.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  column: { gap: spacingScale.sm },
  names: { flex: 1 },
  figures: { alignItems: 'flex-end' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.lg,
    paddingBottom: spacingScale.lg,
  },
  // Takes the free width of a shared line, so the button widens only on a line of its own.
  tagCell: { flexGrow: 1000, maxWidth: '100%', justifyContent: 'center' },
  button: { flexGrow: 1, maxWidth: '100%' },
}));
