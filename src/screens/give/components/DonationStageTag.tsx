import { DONATION_STAGE_TONES } from '@damla/common/giving';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DonationStage } from '../../../api/generated';
import { StatusTag } from '../../../components/StatusTag';

export function DonationStageTag({ stage }: { stage: DonationStage }) {
  const { t } = useTranslation('common');
  return (
    <StatusTag
      label={t(`donationStages.${stage}`)}
      tone={DONATION_STAGE_TONES[stage]}
      style={styles.tag}
    />
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'center' },
});
