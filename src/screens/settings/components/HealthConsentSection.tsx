import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { GroupedCard } from '../../../components/GroupedCard';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { SectionHeader } from '../../../components/SectionHeader';
import { SwitchRow } from '../../../components/SwitchRow';
import { useProfileSwitch } from '../hooks/useProfileSwitch';
import { HealthImport } from './HealthImport';

export function HealthConsentSection({
  onImported,
}: {
  onImported: () => void;
}) {
  const { t } = useTranslation('settings');
  const consentSwitch = useProfileSwitch('healthConsent');
  // Consent starts when the server has recorded it, and ends as soon as the switch is off.
  const hasConsent = useCurrentUser().healthConsent && consentSwitch.value;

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
      {/* The key discards a pending reading when consent changes. */}
      <HealthImport
        key={String(hasConsent)}
        hasConsent={hasConsent}
        onImported={onImported}
      />
      <NoticeBanner
        tone="neutral"
        icon={ShieldCheck}
        message={t('health.explanation')}
      />
    </>
  );
}
