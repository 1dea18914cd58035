import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useServices } from '../../../services';

/** Explains why a read returned no blood type. */
export function HealthReadNotice({
  status,
}: {
  status: 'denied' | 'notFound';
}) {
  const { t } = useTranslation('health');
  const { health } = useServices();
  const provider = health.getProvider();
  const isDenied = status === 'denied';
  const title = t(isDenied ? 'denied.title' : 'notFound');
  useAnnouncement(title);

  return (
    <>
      <NoticeBanner
        tone="warning"
        title={title}
        message={t(isDenied ? 'denied.message' : `${provider}.notFound`)}
      />
      <ActionButton
        variant="ghost"
        size="small"
        icon={ExternalLink}
        label={t(`${provider}.open`)}
        onPress={health.openHealthApp}
      />
    </>
  );
}
