import { LANGUAGES } from '@damla/common/languages';
import Globe from 'lucide-react-native/icons/globe';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Wind from 'lucide-react-native/icons/wind';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedCard } from '../../../components/GroupedCard';
import { ListRow } from '../../../components/ListRow';
import { LanguagePickerSheet } from '../../../components/pickers/LanguagePickerSheet';
import { SectionHeader } from '../../../components/SectionHeader';
import { SwitchRow } from '../../../components/SwitchRow';
import { usePreferences } from '../../../preferences/usePreferences';
import { useTheme } from '../../../theme/useTheme';
import { AppearanceSheet } from './AppearanceSheet';

export function DisplaySection() {
  const { t } = useTranslation('settings');
  const { language, appearance, isMotionReduced, setMotionReduced } =
    usePreferences();
  const theme = useTheme();
  const isReducedBySystem = theme.isReducedMotion && !isMotionReduced;
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <SectionHeader title={t('sections.display')} />
      <GroupedCard>
        <ListRow
          icon={Globe}
          title={t('language')}
          value={LANGUAGES[language].nativeName}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon={SunMoon}
          title={t('appearance.title')}
          value={t(`appearance.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
        <SwitchRow
          icon={Wind}
          title={t('motion.title')}
          subtitle={t('motion.description')}
          disabledReason={isReducedBySystem ? t('motion.bySystem') : undefined}
          value={theme.isReducedMotion}
          onValueChange={setMotionReduced}
        />
      </GroupedCard>
      <LanguagePickerSheet
        isOpen={openSheet === 'language'}
        onClose={closeSheet}
      />
      <AppearanceSheet
        isOpen={openSheet === 'appearance'}
        onClose={closeSheet}
      />
    </>
  );
}
