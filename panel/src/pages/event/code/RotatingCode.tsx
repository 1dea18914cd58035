import { toApiError } from '@damla/common/api/ApiError';
import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import {
  ROTATION_INTERVAL_MS,
  type RotationState,
} from '@damla/common/checkin/codeRotation';
import { Skeleton, Stack, Text } from '@mantine/core';
import { WifiOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Illustration } from '../../../components/Illustration';
import { QrCode } from '../../../components/QrCode';
import classes from './RotatingCode.module.css';

export function RotatingCode({
  rotation: { payload, error },
  size,
}: {
  rotation: RotationState;
  size: number | string;
}) {
  const { t } = useTranslation('eventDay');
  const getErrorMessage = useErrorMessage();

  if (payload) {
    return (
      <Stack w={size} gap={4}>
        <QrCode value={payload} label={t('code.label')} size="100%" />
        <div className={classes.timer}>
          <div key={payload} style={timerStyle} />
        </div>
      </Stack>
    );
  }
  if (!error) {
    return <Skeleton aria-busy w={size} h={size} mb={10} />;
  }
  return (
    <Stack role="alert" align="center" ta="center" gap={6} maw={420} py="md">
      <Illustration icon={WifiOff} />
      <Text fw={600} size="md">
        {t('code.unavailable')}
      </Text>
      <Text c="neutral">
        {toApiError(error).code === 'offline'
          ? t('code.offlineMessage')
          : getErrorMessage(error)}
      </Text>
    </Stack>
  );
}

const timerStyle = { animationDuration: `${ROTATION_INTERVAL_MS}ms` };
