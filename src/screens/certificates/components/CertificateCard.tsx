import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CertificateResponse } from '../../../api/generated';
import { ContentCard } from '../../../components/ContentCard';
import { Separator } from '../../../components/Separator';
import { TextLink } from '../../../components/TextLink';
import { ThemedText } from '../../../components/ThemedText';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { shadowStyles } from '../../../theme/shadowStyles';
import { spacingScale } from '../../../theme/spacingScale';
import { formatCertificateDates } from '@damla/common/certificateText';
import { CertificateEmblem } from './CertificateEmblem';
import { CertificateVerification } from './CertificateVerification';

/** The name is large already, and a long surname would break inside the word. */
const MAX_NAME_FONT_SCALE = 1.25;

export function CertificateCard({
  certificate,
}: {
  certificate: CertificateResponse;
}) {
  const { t } = useTranslation('certificates');
  const navigation = useNavigation();
  const formatters = useFormatters();
  const styles = useStyles();

  return (
    <ContentCard isPadded={false} style={shadowStyles.raised}>
      <View
        style={[styles.topEdge, certificate.revoked && styles.revokedTopEdge]}
      />
      <View style={styles.statement}>
        <CertificateEmblem isRevoked={certificate.revoked} size={64} />
        <ThemedText color="secondary" isCentered>
          {t('detail.heading')}
        </ThemedText>
        <ThemedText
          role="heading"
          variant="headline"
          isCentered
          maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
        >
          {certificate.holderName}
        </ThemedText>
        <View style={styles.contribution}>
          <ThemedText color="secondary" isCentered>
            <Trans
              t={t}
              i18nKey="detail.contribution"
              count={certificate.hours}
              components={{
                bold: <ThemedText variant="labelStrong" color="secondary" />,
              }}
            />
          </ThemedText>
          <ThemedText variant="subheading" isCentered>
            {certificate.title}
          </ThemedText>
          <ThemedText color="secondary" isCentered>
            {formatCertificateDates(certificate, formatters)}
          </ThemedText>
          <TextLink
            isCentered
            label={certificate.issuerName}
            trailingIcon={BadgeCheck}
            onPress={() =>
              navigation.navigate('OrganisationDetail', {
                organisationId: certificate.orgId,
              })
            }
          />
        </View>
      </View>
      <Separator style={styles.separator} />
      <CertificateVerification certificate={certificate} />
    </ContentCard>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  topEdge: { height: spacingScale.sm, backgroundColor: tones.brand.fill },
  revokedTopEdge: { backgroundColor: tones.neutral.accent },
  statement: {
    alignItems: 'center',
    gap: spacingScale.md,
    paddingTop: spacingScale.xl,
    paddingHorizontal: spacingScale.gutter,
  },
  contribution: { alignSelf: 'stretch', gap: spacingScale.xxs },
  separator: { marginHorizontal: spacingScale.gutter },
}));
