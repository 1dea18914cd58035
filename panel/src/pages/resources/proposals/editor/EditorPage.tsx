import { useQuery } from '@tanstack/react-query';
import type { ProposalResponse } from '../../../../api/generated';
import { getProposalOptions } from '../../../../api/generated/@tanstack/react-query.gen';
import { QueryContent } from '../../../../components/QueryContent';
import { useUrlFilter } from '../../../../components/useUrlFilter';
import { UnsavedChangesGuard } from '../../../../forms/UnsavedChangesGuard';
import { DraftContext, useDraft, useDraftStore } from '../draft/useDraft';
import { SECTIONS } from '../sections';
import { useProposalParameters } from '../useProposalParameters';
import { ChecksCard } from './ChecksCard';
import { ConflictView } from './ConflictView';
import classes from './editor.module.css';
import { EditorHeader } from './EditorHeader';
import { SaveErrorBanner } from './saveState';
import { SectionEditor } from './SectionEditor';
import { SectionNavigation } from './SectionNavigation';

function EditorContent() {
  const { draft, isStoredLocally } = useDraft();
  const [section, setSection] = useUrlFilter(SECTIONS, 'section');

  return (
    <>
      <div className={classes.header}>
        <EditorHeader />
      </div>
      <SaveErrorBanner />
      {draft.conflicts.length > 0 ? (
        <ConflictView key={draft.version} />
      ) : (
        <div className={classes.columns}>
          <SectionNavigation selectedSection={section} onSelect={setSection} />
          <SectionEditor section={section} onSelect={setSection} />
          <ChecksCard onSelect={setSection} />
        </div>
      )}
      {!isStoredLocally && <UnsavedChangesGuard />}
    </>
  );
}

function Editor({ proposal }: { proposal: ProposalResponse }) {
  return (
    <DraftContext value={useDraftStore(proposal)}>
      <EditorContent />
    </DraftContext>
  );
}

function renderEditor(proposal: ProposalResponse) {
  return <Editor key={proposal.id} proposal={proposal} />;
}

export function EditorPage() {
  const query = useQuery(getProposalOptions({ path: useProposalParameters() }));

  // Unlike QueryContent, this keeps the text on screen if a colleague deletes the proposal.
  return query.data ? (
    renderEditor(query.data)
  ) : (
    <QueryContent query={query}>{renderEditor}</QueryContent>
  );
}
