import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DonationResponse } from '../../../api/generated';
import { Monogram } from '../../../components/Monogram';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import { spacingScale } from '../../../theme/spacingScale';
import { DonationAmount } from './DonationAmount';
import { DonationStageTag } from './DonationStageTag';

const LOGO_SIZE = 56;

export function DonationHeading({ donation }: { donation: DonationResponse }) {
  const { t } = useTranslation('give');
  const { brand, ngo } = donation;

  return (
    <View style={styles.heading}>
      <View style={styles.logos}>
        <Monogram name={brand.name} imageUrl={brand.logoUrl} size={LOGO_SIZE} />
        <ThemedIcon icon={ArrowRight} color="caption" />
        <Monogram name={ngo.name} imageUrl={ngo.logoUrl} size={LOGO_SIZE} />
      </View>
      <DonationAmount donation={donation} variant="display" />
      <View>
        <ThemedText role="heading" variant="heading" isCentered>
          {brand.name}
        </ThemedText>
        <ThemedText color="secondary" isCentered>
          {t('donations.recipient', { ngo: ngo.name })}
        </ThemedText>
      </View>
      <DonationStageTag stage={donation.stage} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacingScale.sm },
  logos: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
});
