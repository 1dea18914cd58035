import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { GroupedCard } from '../../../components/GroupedCard';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { SectionHeader } from '../../../components/SectionHeader';
import { SwitchRow } from '../../../components/SwitchRow';
import { useProfileSwitch } from '../hooks/useProfileSwitch';

export function HealthConsentSection() {
  const { t } = useTranslation('settings');
  const consentSwitch = useProfileSwitch('healthConsent');

  return (
    <>
      <SectionHeader title={t('health.title')} />
      <GroupedCard>
        <SwitchRow
          {...consentSwitch}
          icon={HeartPulse}
          tone="danger"
          title={t('health.consent')}
          subtitle={t('health.consentDescription')}
        />
      </GroupedCard>
      <NoticeBanner
        tone="neutral"
        icon={ShieldCheck}
        message={t('health.explanation')}
      />
    </>
  );
}
