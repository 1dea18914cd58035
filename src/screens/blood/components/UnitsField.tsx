import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { FieldLayout } from '../../../components/FieldLayout';
import { IconButton } from '../../../components/IconButton';
import { ThemedText } from '../../../components/ThemedText';
import { useFieldStyles } from '../../../components/useFieldStyles';
import { cornerRadii } from '../../../theme/cornerRadii';
import { spacingScale } from '../../../theme/spacingScale';
import { serverFields } from '../requestSchema';

interface UnitsFieldProps {
  value: number;
  onChange: (units: number) => void;
}

export function UnitsField({ value, onChange }: UnitsFieldProps) {
  const { t } = useTranslation('blood');
  const fieldStyles = useFieldStyles();

  function getStepProps(count: number) {
    return {
      disabled: !serverFields.units.safeParse(count).success,
      onPress() {
        onChange(count);
        AccessibilityInfo.announceForAccessibility(t('units', { count }));
      },
    };
  }

  return (
    <FieldLayout label={t('form.units')}>
      <View style={[fieldStyles.box, styles.stepper]}>
        <IconButton
          variant="tinted"
          icon={Minus}
          label={t('form.fewerUnits')}
          style={styles.button}
          {...getStepProps(value - 1)}
        />
        <ThemedText variant="subheading" isCentered style={styles.value}>
          {t('units', { count: value })}
        </ThemedText>
        <IconButton
          variant="tinted"
          icon={Plus}
          label={t('form.moreUnits')}
          style={styles.button}
          {...getStepProps(value + 1)}
        />
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  stepper: {
    paddingStart: spacingScale.xs,
    paddingEnd: spacingScale.xs,
    paddingVertical: spacingScale.xs,
  },
  button: { borderRadius: cornerRadii.md },
  value: { flex: 1 },
});
