import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CenteredHeading } from '../../../components/CenteredHeading';
import { ContentCard } from '../../../components/ContentCard';
import { EmptyState } from '../../../components/EmptyState';
import { QrCode } from '../../../components/QrCode';
import { Skeleton } from '../../../components/Skeleton';
import { spacingScale } from '../../../theme/spacingScale';
import { useRotatingCode } from '../hooks/useRotatingCode';
import { ScanIllustration } from './ScanIllustration';

const CARD_BORDER_WIDTH = 1;

export function RotatingCode({ eventId }: { eventId: string }) {
  const { t } = useTranslation('staff');
  const getErrorMessage = useErrorMessage();
  const { width, height } = useWindowDimensions();
  const { payload, error } = useRotatingCode(eventId);
  const size = Math.min(
    width - 2 * (spacingScale.gutter + CARD_BORDER_WIDTH),
    height / 2,
  );

  if (!payload && error) {
    return (
      <EmptyState
        illustration={<ScanIllustration />}
        title={t('code.unavailable')}
        message={getErrorMessage(error)}
      />
    );
  }

  return (
    <>
      <ContentCard isPadded={false} style={styles.card}>
        {payload ? (
          <QrCode value={payload} size={size} label={t('code.title')} />
        ) : (
          <Skeleton width={size} height={size} />
        )}
      </ContentCard>
      <CenteredHeading
        title={t('code.heading')}
        message={t('code.instructions')}
      />
    </>
  );
}

const styles = StyleSheet.create({ card: { alignSelf: 'center' } });
