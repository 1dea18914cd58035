import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { CertificateResponse } from '../../../api/generated';
import { ContentCard } from '../../../components/ContentCard';
import { ThemedText } from '../../../components/ThemedText';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacingScale } from '../../../theme/spacingScale';
import { formatCertificateDates } from '@damla/common/certificateText';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { CertificateEmblem } from './CertificateEmblem';
import { CertificateStatusTag } from './CertificateStatusTag';

export function CertificateRow({
  certificate,
}: {
  certificate: CertificateResponse;
}) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const isLargeText = useIsLargeText();

  return (
    <ContentCard
      onPress={() =>
        navigation.navigate('CertificateDetail', {
          certificateId: certificate.id,
        })
      }
      style={styles.card}
    >
      {!isLargeText && (
        <CertificateEmblem isRevoked={certificate.revoked} size={44} />
      )}
      <View style={styles.texts}>
        <ThemedText variant="subheading">{certificate.title}</ThemedText>
        <ThemedText color="secondary">{certificate.issuerName}</ThemedText>
        <ThemedText variant="caption" color="caption" style={styles.caption}>
          {`${formatCertificateDates(certificate, formatters)} · ${formatters.formatHours(certificate.hours)}`}
        </ThemedText>
        <CertificateStatusTag isRevoked={certificate.revoked} />
      </View>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacingScale.md },
  texts: { flex: 1, gap: spacingScale.xxs },
  caption: { marginBottom: spacingScale.xs },
});
