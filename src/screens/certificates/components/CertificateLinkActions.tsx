import Globe from 'lucide-react-native/icons/globe';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { GroupedCard } from '../../../components/GroupedCard';
import { ListRow } from '../../../components/ListRow';
import { showToast } from '../../../components/showToast';
import { useOpenLink } from '../../../components/useOpenLink';
import { useServices } from '../../../services';
import { VolunteerRecordRow } from './VolunteerRecordRow';

export function CertificateLinkActions({ verifyUrl }: { verifyUrl: string }) {
  const { t } = useTranslation('certificates');
  const { clipboard } = useServices();
  const { openUrl } = useOpenLink();

  function copyLink() {
    clipboard.copyText(verifyUrl);
    showToast({ message: t('detail.linkCopied') });
  }

  return (
    <GroupedCard>
      <ListRow
        icon={Link}
        title={t('detail.copyLink')}
        subtitle={t('detail.copyLinkHint')}
        hasChevron={false}
        onPress={copyLink}
      />
      <ListRow
        icon={Globe}
        title={t('detail.openPage')}
        subtitle={t('detail.openPageHint')}
        onPress={() => openUrl(verifyUrl)}
      />
      <VolunteerRecordRow />
    </GroupedCard>
  );
}
