import { useLanguage } from '@damla/common/useLanguage';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { downloadVolunteerRecord } from '../../../api/generated';
import { DownloadRow } from '../../../components/DownloadRow';

export function VolunteerRecordRow() {
  const { t } = useTranslation('certificates');
  const language = useLanguage();

  return (
    <DownloadRow
      icon={FileText}
      title={t('record.title')}
      subtitle={t('record.description')}
      fileName="damla-volunteer-record.pdf"
      requestFile={options =>
        downloadVolunteerRecord({ ...options, query: { language } })
      }
    />
  );
}
