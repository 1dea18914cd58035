import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../../components/PageHeader';
import { ApplicantTable } from './ApplicantTable';

export function ApplicantsPage() {
  const { t } = useTranslation(['applicants', 'shell']);

  return (
    <>
      <PageHeader
        title={t('shell:pages.applicants')}
        description={t('description')}
      />
      <ApplicantTable />
    </>
  );
}
