import { useIsOnline } from '@damla/common/api/useIsOnline';
import { createSafeContext } from '@mantine/core';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import {
  getProposal,
  type ProposalResponse,
  saveProposal,
} from '../../../../api/generated';
import { getProposalQueryKey } from '../../../../api/generated/@tanstack/react-query.gen';
import { createDraftStorage } from '../../../../session/localDrafts';
import { useSession } from '../../../../session/useSession';
import { useProposalParameters } from '../useProposalParameters';
import {
  createDraftStore,
  type DraftStore,
  hasUnsavedChanges,
} from './draftStore';

const [DraftContext, useDraftContext] = createSafeContext<DraftStore>(
  'useDraft requires a DraftContext',
);

export { DraftContext };

/** Create the store of `proposal`, pass it each newer response, and save when the network returns. */
export function useDraftStore(proposal: ProposalResponse): DraftStore {
  const { user } = useSession();
  const queryClient = useQueryClient();
  const path = useProposalParameters();
  const isOnline = useIsOnline();
  const [store] = useState(() =>
    createDraftStore({
      proposal,
      storage: createDraftStorage(user.id, proposal.id),
      async sendUpdate(body) {
        const { data } = await saveProposal({ path, body });
        queryClient.setQueryData(getProposalQueryKey({ path }), data);
        return data;
      },
      fetchProposal: async () => (await getProposal({ path })).data,
    }),
  );

  useEffect(() => store.receiveProposal(proposal), [store, proposal]);
  useEffect(() => {
    if (isOnline) {
      store.saveDraft();
    }
  }, [store, isOnline]);

  return store;
}

export function useDraft() {
  const store = useDraftContext();
  const state = useSyncExternalStore(store.subscribe, store.getState);
  return {
    ...state,
    store,
    content: state.draft.content,
    updateContent: store.updateContent,
    isSaved: !hasUnsavedChanges(state.draft),
  };
}
