import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PressableSurface } from '../../../components/PressableSurface';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import { useFieldStyles } from '../../../components/useFieldStyles';
import { useTheme } from '../../../theme/useTheme';

/** Looks like the search field of the screen that it opens. */
export function CompareButton() {
  const { t } = useTranslation('give');
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const navigation = useNavigation();

  return (
    <PressableSurface
      style={[fieldStyles.box, { borderColor: colors.controlBorder }]}
      onPress={() => navigation.navigate('ProductCompare')}
    >
      <ThemedIcon icon={Search} color="caption" />
      <ThemedText variant="bodyLarge" color="caption" style={styles.label}>
        {t('compare.search')}
      </ThemedText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
