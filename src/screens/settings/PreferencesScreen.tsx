import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../components/ScreenLayout';
import { AboutSection } from './components/AboutSection';
import { AccountSection } from './components/AccountSection';
import { AlertsSection } from './components/AlertsSection';
import { DisplaySection } from './components/DisplaySection';
import { PrivacySection } from './components/PrivacySection';
import { ProfileCard } from './components/ProfileCard';

export function PreferencesScreen() {
  const { t } = useTranslation('settings');

  return (
    <ScreenLayout isScrollable title={t('title')}>
      <ProfileCard />
      <AlertsSection />
      <DisplaySection />
      <PrivacySection />
      <AboutSection />
      <AccountSection />
    </ScreenLayout>
  );
}
