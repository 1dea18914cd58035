import { type ApiError, toApiError } from '@damla/common/api/ApiError';
import type {
  ProposalContent,
  ProposalResponse,
  ProposalUpdate,
} from '../../../../api/generated';
import type { DraftStorage } from '../../../../session/localDrafts';
import {
  applyResolution,
  type Conflict,
  mergeContent,
  type Resolution,
} from './merge';

export const AUTOSAVE_DELAY_MS = 600;
export const RETRY_DELAY_MS = 5000;

export interface Draft {
  /** The saved version that `content` was edited from, and its content. */
  version: number;
  base: ProposalContent;
  content: ProposalContent;
  /** A save without an answer. It is repeated first, or the user's next edit would conflict with it. */
  unconfirmedContent: ProposalContent | null;
  /** Saving pauses until these are resolved. */
  conflicts: Conflict[];
}

export interface DraftState {
  /** The server's newest response. */
  proposal: ProposalResponse;
  draft: Draft;
  saveError: ApiError | null;
  isStoredLocally: boolean;
}

interface DraftStoreOptions {
  proposal: ProposalResponse;
  storage: DraftStorage<Draft>;
  sendUpdate: (update: ProposalUpdate) => Promise<ProposalResponse>;
  fetchProposal: () => Promise<ProposalResponse>;
}

export type DraftStore = ReturnType<typeof createDraftStore>;

export function hasUnsavedChanges({
  base,
  content,
  unconfirmedContent,
}: Draft): boolean {
  return (
    unconfirmedContent !== null ||
    JSON.stringify(content) !== JSON.stringify(base)
  );
}

function isTemporaryFailure({ status }: ApiError): boolean {
  return status === null || status === 429 || status >= 500;
}

function createDraft({ version, content }: ProposalResponse): Draft {
  return {
    version,
    base: content,
    content,
    unconfirmedContent: null,
    conflicts: [],
  };
}

/** Holds the editor's content, copies each edit to `storage`, autosaves, and merges others' saves. */
export function createDraftStore({
  storage,
  sendUpdate,
  fetchProposal,
  ...options
}: DraftStoreOptions) {
  const listeners = new Set<() => void>();
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let activeSave: Promise<void> | null = null;
  let state: DraftState = {
    proposal: options.proposal,
    draft: storage.read() ?? createDraft(options.proposal),
    saveError: null,
    isStoredLocally: true,
  };

  function setState(changes: Partial<DraftState>): void {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  function setDraft(changes: Partial<Draft>): void {
    const draft = { ...state.draft, ...changes };
    if (hasUnsavedChanges(draft)) {
      setState({ draft, isStoredLocally: storage.write(draft) });
      return;
    }
    // Another tab may have replaced the stored draft with its own unsaved text.
    if (
      JSON.stringify(storage.read()) === JSON.stringify(state.draft) ||
      !state.isStoredLocally
    ) {
      storage.remove();
    }
    setState({ draft, saveError: null, isStoredLocally: true });
  }

  function canSave(): boolean {
    return hasUnsavedChanges(state.draft) && state.draft.conflicts.length === 0;
  }

  function scheduleSave(delayMs: number): void {
    clearTimeout(saveTimer);
    if (canSave() && listeners.size > 0) {
      saveTimer = setTimeout(saveDraft, delayMs);
    }
  }

  function receiveProposal(proposal: ProposalResponse): void {
    if (proposal.version >= state.proposal.version) {
      setState({ proposal });
    }
    const { draft } = state;
    const { version, content } = state.proposal;
    if (
      version > draft.version &&
      !draft.unconfirmedContent &&
      draft.conflicts.length === 0
    ) {
      setDraft({
        version,
        base: content,
        ...mergeContent(draft.base, draft.content, content),
      });
    }
  }

  /** Return the newest proposal, whether the server accepted the draft or had a newer version. */
  async function sendDraft(): Promise<ProposalResponse> {
    const content = state.draft.unconfirmedContent ?? state.draft.content;
    setDraft({ unconfirmedContent: content });
    try {
      const proposal = await sendUpdate({
        version: state.draft.version,
        content,
      });
      setDraft({
        version: proposal.version,
        base: content,
        unconfirmedContent: null,
      });
      return proposal;
    } catch (cause) {
      const error = toApiError(cause);
      if (!isTemporaryFailure(error)) {
        setDraft({ unconfirmedContent: null });
      }
      if (error.code !== 'proposal_version_conflict') {
        throw error;
      }
      return fetchProposal();
    }
  }

  async function runSave(): Promise<void> {
    try {
      receiveProposal(await sendDraft());
      setState({ saveError: null });
      scheduleSave(AUTOSAVE_DELAY_MS);
    } catch (cause) {
      const saveError = toApiError(cause);
      setState({ saveError });
      if (isTemporaryFailure(saveError)) {
        scheduleSave(RETRY_DELAY_MS);
      }
    }
    activeSave = null;
  }

  /** Start a save unless one is running. A failure sets `saveError` instead of rejecting. */
  async function saveDraft(): Promise<void> {
    if (canSave()) {
      await (activeSave ??= runSave());
    }
  }

  return {
    getState: () => state,
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    receiveProposal,
    saveDraft,

    /** Resolve to true once the server has every edit, or to false if an error or conflict prevents it. */
    async saveAllChanges(): Promise<boolean> {
      do {
        await saveDraft();
      } while (canSave() && !state.saveError);
      return !hasUnsavedChanges(state.draft);
    },

    updateContent(changes: Partial<ProposalContent>): void {
      setDraft({ content: { ...state.draft.content, ...changes } });
      scheduleSave(AUTOSAVE_DELAY_MS);
    },

    /** `resolutions` has one item for each of the draft's conflicts. */
    resolveConflicts(resolutions: Resolution[]): void {
      const content = state.draft.conflicts.reduce(
        (result, conflict, index) =>
          applyResolution(result, conflict, resolutions[index]),
        state.draft.content,
      );
      setDraft({ content, conflicts: [] });
      receiveProposal(state.proposal);
      scheduleSave(0);
    },
  };
}
