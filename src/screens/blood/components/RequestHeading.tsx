import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BloodType } from '../../../api/generated';
import { BloodTypeTile } from '../../../components/blood/BloodTypeTile';
import { ThemedText } from '../../../components/ThemedText';
import { spacingScale } from '../../../theme/spacingScale';

interface RequestHeadingProps extends PropsWithChildren {
  bloodType: BloodType;
  units: number;
  isClosed?: boolean;
}

export function RequestHeading({
  bloodType,
  units,
  isClosed = false,
  children,
}: RequestHeadingProps) {
  const { t } = useTranslation('blood');

  return (
    <View style={styles.heading}>
      <BloodTypeTile
        bloodType={bloodType}
        variant={isClosed ? 'muted' : 'solid'}
        size={84}
      />
      <View style={styles.texts}>
        <ThemedText role="heading" variant="title">
          {t(isClosed ? 'units' : 'detail.unitsNeeded', { count: units })}
        </ThemedText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.lg },
  texts: { flex: 1, gap: spacingScale.xs },
});
