import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { OptionCard } from '../../../components/OptionCard';
import { RadioGroup } from '../../../components/pickers/RadioGroup';
import { usePreferences } from '../../../preferences/usePreferences';

const OPTIONS = [
  { value: 'system', icon: Smartphone },
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
] as const;

interface AppearanceSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Stays open after a choice, so that the user can compare the options. */
export function AppearanceSheet(sheetProps: AppearanceSheetProps) {
  const { t } = useTranslation('settings');
  const { appearance, setAppearance } = usePreferences();

  return (
    <BottomSheet {...sheetProps} title={t('appearance.title')}>
      <RadioGroup label={t('appearance.title')}>
        {OPTIONS.map(({ value, icon }) => (
          <OptionCard
            key={value}
            icon={icon}
            title={t(`appearance.${value}`)}
            isSelected={value === appearance}
            onPress={() => setAppearance(value)}
          />
        ))}
      </RadioGroup>
    </BottomSheet>
  );
}
