import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BloodType } from '../../../api/generated';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import type { RequestProps } from '../../../components/blood/RequestOverview';
import { ChipRow } from '../../../components/ChipRow';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import { useFormatters } from '../../../i18n/useFormatters';
import { cornerRadii } from '../../../theme/cornerRadii';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacingScale } from '../../../theme/spacingScale';
import { DetailSection } from './DetailSection';

export function DonorTypesSection({ request }: RequestProps) {
  const { t } = useTranslation('blood');
  const userBloodType = useCurrentUser().bloodType;

  return (
    <DetailSection title={t('detail.whoCanGive')}>
      <ChipRow>
        {request.donorTypes.map(bloodType => (
          <DonorTypeChip
            key={bloodType}
            bloodType={bloodType}
            isUserType={!request.isOwn && bloodType === userBloodType}
          />
        ))}
      </ChipRow>
      {!request.isOwn && (
        <ThemedText variant="caption" color="caption">
          {t('detail.finalCheck')}
        </ThemedText>
      )}
    </DetailSection>
  );
}

function DonorTypeChip({
  bloodType,
  isUserType,
}: {
  bloodType: BloodType;
  isUserType: boolean;
}) {
  const { t } = useTranslation('blood');
  const { formatBloodType, formatSpokenBloodType } = useFormatters();
  const styles = useStyles();
  const formatLabel = (type: string) =>
    isUserType ? t('detail.yourType', { bloodType: type }) : type;

  return (
    <View
      accessible
      role="group"
      aria-label={formatLabel(formatSpokenBloodType(bloodType))}
      style={[styles.chip, isUserType && styles.userChip]}
    >
      {isUserType && <ThemedIcon icon={Check} size={16} color="brand" />}
      <ThemedText variant="label" color={isUserType ? 'brand' : 'secondary'}>
        {formatLabel(formatBloodType(bloodType))}
      </ThemedText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.xs,
    marginBottom: spacingScale.xs,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.sm,
    borderRadius: cornerRadii.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
  userChip: {
    borderColor: tones.brand.text,
    backgroundColor: tones.brand.tint,
  },
}));
