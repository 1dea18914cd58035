import Globe from 'lucide-react-native/icons/globe';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../api/useErrorMessage';
import { GroupedCard } from '../../../components/GroupedCard';
import { ListRow } from '../../../components/ListRow';
import { showToast } from '../../../components/showToast';
import { useServices } from '../../../services';

export function CertificateLinkActions({ verifyUrl }: { verifyUrl: string }) {
  const { t } = useTranslation('certificates');
  const getErrorMessage = useErrorMessage();
  const { clipboard, links } = useServices();

  function copyLink() {
    clipboard.copyText(verifyUrl);
    showToast({ message: t('detail.linkCopied') });
  }

  function openLink() {
    links
      .openUrl(verifyUrl)
      .catch(error =>
        showToast({ tone: 'danger', message: getErrorMessage(error) }),
      );
  }

  return (
    <GroupedCard>
      <ListRow
        icon={Link}
        title={t('detail.copyLink')}
        subtitle={t('detail.copyLinkHint')}
        onPress={copyLink}
      />
      <ListRow
        icon={Globe}
        title={t('detail.openPage')}
        subtitle={t('detail.openPageHint')}
        onPress={openLink}
      />
    </GroupedCard>
  );
}
