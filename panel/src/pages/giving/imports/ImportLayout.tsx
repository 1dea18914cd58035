import { isolateText } from '@damla/common/bidi';
import { Button } from '@mantine/core';
import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  ProductImportResult,
  ReportImportResult,
} from '../../../api/generated';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { PageHeader } from '../../../components/PageHeader';
import { SectionCard } from '../../../components/SectionCard';
import { SplitLayout } from '../../../components/SplitLayout';
import { FilePicker } from '../../../files/FilePicker';
import type { FileRules } from '../../../files/fileRules';
import { useFileMessages } from '../../../files/useFileMessages';
import { useOrganisationPath } from '../../../session/useOrganisation';
import { ImportGuide } from './ImportGuide';
import { ImportProblems } from './ImportProblems';
import { type ImportRequests, useFileImport } from './useFileImport';

const FILE_RULES: FileRules = {
  extensions: ['csv', 'tsv', 'xlsx'],
  maxMegabytes: 10,
};

interface ImportLayoutProps<Result> extends ImportRequests<Result> {
  /** Renders what the import would do. */
  children: (result: Result) => ReactNode;
}

export function ImportLayout<
  Result extends ProductImportResult | ReportImportResult,
>({ children, ...requests }: ImportLayoutProps<Result>) {
  const { kind } = requests;
  const { t } = useTranslation(['imports', 'shell']);
  const getPath = useOrganisationPath();
  const { getUploadErrorMessage } = useFileMessages(FILE_RULES);
  const {
    file,
    preview,
    previewError,
    progress,
    isImporting,
    previewFile,
    importFile,
  } = useFileImport(requests);
  const result = preview?.result;

  return (
    <>
      <PageHeader
        title={t(`${kind}.title`)}
        description={t('description')}
        breadcrumb={{ label: t(`shell:pages.${kind}`), to: getPath(kind) }}
      />
      <SplitLayout aside={<ImportGuide kind={kind} />}>
        <FilePicker
          label={t(file ? 'chooseAnother' : 'choose')}
          rules={FILE_RULES}
          isIllustrated={!file}
          progress={progress}
          error={previewError ? getUploadErrorMessage(previewError) : undefined}
          onPick={previewFile}
        />
        {file && preview && !result && (
          <ImportProblems fileName={file.name} problems={preview.problems} />
        )}
        {file && result && (
          <SectionCard
            title={t('preview', { fileName: isolateText(file.name) })}
            description={t('previewRows', {
              shown: result.firstRows.length,
              total: result.rowCount,
            })}
            action={
              <Button
                leftSection={<Check />}
                loading={isImporting}
                onClick={() => importFile(file)}
              >
                {t('confirm')}
              </Button>
            }
          >
            {result.ignoredColumns.length > 0 && (
              <NoticeBanner tone="warning">
                {t('ignoredColumns', {
                  columns: result.ignoredColumns.map(isolateText).join(', '),
                })}
              </NoticeBanner>
            )}
            {children(result)}
          </SectionCard>
        )}
      </SplitLayout>
    </>
  );
}
