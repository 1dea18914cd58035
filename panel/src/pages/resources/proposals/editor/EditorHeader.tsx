import { isolateText } from '@damla/common/bidi';
import { Button } from '@mantine/core';
import { Download, Printer } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { exportProposal } from '../../../../api/generated';
import { PageHeader } from '../../../../components/PageHeader';
import { showErrorToast } from '../../../../components/showToast';
import { useDownload } from '../../../../files/useDownload';
import { useOrganisationPath } from '../../../../session/useOrganisation';
import { useDraft } from '../draft/useDraft';
import { useProposalParameters } from '../useProposalParameters';
import { SaveStateTag } from './saveState';

export function EditorHeader() {
  const { t } = useTranslation(['proposals', 'shell']);
  const { proposal, content, store } = useDraft();
  const navigate = useNavigate();
  const getPath = useOrganisationPath();
  const path = useProposalParameters();
  const download = useDownload();
  const title = content.title.trim() || t('untitled');

  /** The server builds the document, so it needs every edit first. */
  async function runAfterSaving(action: () => void): Promise<void> {
    if (await store.saveAllChanges()) {
      action();
    } else {
      showErrorToast(t('export.unsaved'));
    }
  }

  function openPrintView(): void {
    navigate(getPath(`proposals/${proposal.id}/print`));
  }

  function downloadDocx(): void {
    download.mutate({
      fileName: `${title}.docx`,
      sendRequest: options => exportProposal({ ...options, path }),
    });
  }

  return (
    <PageHeader
      title={title}
      breadcrumb={{
        label: t('shell:pages.proposals'),
        to: getPath('proposals'),
        detail: proposal.grant ? isolateText(proposal.grant.title) : undefined,
      }}
      tag={<SaveStateTag />}
      actions={
        <>
          <Button
            variant="default"
            leftSection={<Printer />}
            onClick={() => runAfterSaving(openPrintView)}
          >
            {t('export.preview')}
          </Button>
          <Button
            leftSection={<Download />}
            loading={download.isPending}
            onClick={() => runAfterSaving(downloadDocx)}
          >
            {t('export.docx')}
          </Button>
        </>
      }
    />
  );
}
