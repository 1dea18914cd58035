import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { exportMe } from '../../../api/generated';
import { DownloadRow } from '../../../components/DownloadRow';

export function ExportDataRow() {
  const { t } = useTranslation('settings');

  return (
    <DownloadRow
      icon={Archive}
      title={t('export.title')}
      subtitle={t('export.description')}
      fileName="damla-data.json"
      requestFile={options => exportMe(options)}
    />
  );
}
