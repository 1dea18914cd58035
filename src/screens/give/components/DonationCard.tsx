import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DonationResponse } from '../../../api/generated';
import { ChipRow } from '../../../components/ChipRow';
import { ContentCard } from '../../../components/ContentCard';
import { IconCaption } from '../../../components/IconCaption';
import { InfoRow } from '../../../components/InfoRow';
import { Monogram } from '../../../components/Monogram';
import { ThemedText } from '../../../components/ThemedText';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacingScale } from '../../../theme/spacingScale';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { DonationAmount } from './DonationAmount';
import { DonationStageTag } from './DonationStageTag';

export function DonationCard({ donation }: { donation: DonationResponse }) {
  const { t } = useTranslation('give');
  const { formatCalendarDate, formatMoney } = useFormatters();
  const navigation = useNavigation();
  const isStacked = useIsLargeText();
  const {
    id: donationId,
    brand,
    stage,
    payoutDueAt,
    returnedAmount,
    currency,
  } = donation;
  const isAwaitingTransfer = stage === 'confirmed' && !donation.payoutSentAt;
  const amount = <DonationAmount donation={donation} variant="subheading" />;

  return (
    <ContentCard
      style={styles.card}
      onPress={() => navigation.navigate('DonationDetail', { donationId })}
    >
      <View style={styles.heading}>
        {!isStacked && <Monogram name={brand.name} imageUrl={brand.logoUrl} />}
        <View style={styles.texts}>
          <InfoRow title={brand.name} trailing={!isStacked && amount} />
          {isStacked && amount}
          <ThemedText variant="caption" color="caption">
            {t('donations.recipient', { ngo: donation.ngo.name })}
          </ThemedText>
        </View>
      </View>
      {stage !== 'rejected' && Number(returnedAmount) > 0 && (
        <IconCaption
          icon={Undo2}
          text={t('donations.notes.reduced', {
            amount: formatMoney(returnedAmount, currency),
          })}
        />
      )}
      <ChipRow style={styles.footer}>
        {isAwaitingTransfer && payoutDueAt ? (
          <IconCaption
            icon={CalendarClock}
            text={t('donations.notes.due', {
              date: formatCalendarDate(payoutDueAt, undefined, 'dayMonth'),
            })}
          />
        ) : (
          <IconCaption
            icon={Calendar}
            text={formatCalendarDate(donation.createdAt, undefined, 'full')}
          />
        )}
        <DonationStageTag stage={stage} />
      </ChipRow>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  texts: { flex: 1 },
  footer: { alignItems: 'center', justifyContent: 'space-between' },
});
