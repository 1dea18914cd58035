import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import { useTranslation } from 'react-i18next';
import { StatusTag } from '../../../components/StatusTag';

export function CertificateStatusTag({ isRevoked }: { isRevoked: boolean }) {
  const { t } = useTranslation('certificates');

  return isRevoked ? (
    <StatusTag tone="danger" icon={ShieldX} label={t('status.revoked')} />
  ) : (
    <StatusTag tone="success" icon={ShieldCheck} label={t('status.valid')} />
  );
}
