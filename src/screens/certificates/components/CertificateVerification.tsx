import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CertificateResponse } from '../../../api/generated';
import { QrCode } from '../../../components/QrCode';
import { ThemedText } from '../../../components/ThemedText';
import { spacingScale } from '../../../theme/spacingScale';
import { formatVerifyCode } from '@damla/common/certificateText';
import { CertificateStatusTag } from './CertificateStatusTag';

export function CertificateVerification({
  certificate,
}: {
  certificate: CertificateResponse;
}) {
  const { t } = useTranslation('certificates');

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <ThemedText variant="caption" color="caption">
          {t('detail.verifyCode')}
        </ThemedText>
        <ThemedText
          selectable
          variant="subheading"
          isLeftToRight
          style={styles.code}
        >
          {formatVerifyCode(certificate.verifyCode)}
        </ThemedText>
        <CertificateStatusTag isRevoked={certificate.revoked} />
      </View>
      <QrCode
        value={certificate.verifyUrl}
        size={92}
        label={t('detail.qrCode')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacingScale.sm,
    paddingVertical: spacingScale.md,
    paddingHorizontal: spacingScale.gutter,
  },
  texts: { flexShrink: 1, gap: spacingScale.xs },
  code: { letterSpacing: 1 },
});
