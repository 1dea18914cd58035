import { Fieldset, Modal, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type CitationCreate,
  type CitationResponse,
  createCitation,
} from '../../../../api/generated';
import { LIBRARY_VIEWS, type LibraryView } from '../../library/libraryViews';
import { ViewTabs } from '../../ViewTabs';
import { useProposalParameters } from '../useProposalParameters';
import {
  DocumentPicker,
  OwnFigurePicker,
  PlatformFigurePicker,
} from './citationPickers';

const PICKERS = {
  figures: OwnFigurePicker,
  platform: PlatformFigurePicker,
  documents: DocumentPicker,
};

interface CitationDialogProps {
  onInsert: (citation: CitationResponse) => void;
  onClose: () => void;
}

export function CitationDialog({ onInsert, onClose }: CitationDialogProps) {
  const { t } = useTranslation(['proposals', 'library', 'components']);
  const path = useProposalParameters();
  const [view, setView] = useState<LibraryView>('figures');
  const mutation = useMutation({
    mutationFn: (reference: CitationCreate['reference']) =>
      createCitation({ path, body: { reference } }),
  });
  const Picker = PICKERS[view];

  return (
    <Modal
      opened
      centered={false}
      size={720}
      title={t('citations.open')}
      returnFocus={false}
      onClose={onClose}
      closeButtonProps={{ 'aria-label': t('components:close'), size: 'lg' }}
    >
      <Text c="neutral" mb="xs">
        {t('citations.introduction')}
      </Text>
      <ViewTabs
        views={LIBRARY_VIEWS}
        value={view}
        onChange={setView}
        getLabel={name => t(`library:views.${name}`)}
      >
        <Fieldset variant="unstyled" miw={0} disabled={mutation.isPending}>
          {/* A callback of `mutate` is skipped if the dialog has closed meanwhile. */}
          <Picker
            onPick={reference =>
              mutation.mutate(reference, {
                onSuccess: ({ data }) => onInsert(data),
              })
            }
          />
        </Fieldset>
      </ViewTabs>
    </Modal>
  );
}
