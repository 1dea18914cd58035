import { ApiError } from '@damla/common/api/ApiError';
import {
  AUTOSAVE_DELAY_MS,
  createDraftStore,
  RETRY_DELAY_MS,
} from './draftStore';

const OFFLINE_ERROR = new ApiError('offline', 'Network Error');

let savedProposal;
let storedDraft;
let sendUpdate;

async function applyUpdate({ version, content }) {
  if (JSON.stringify(content) === JSON.stringify(savedProposal.content)) {
    return savedProposal;
  }
  if (version !== savedProposal.version) {
    throw new ApiError('proposal_version_conflict', 'Stale version', 409);
  }
  savedProposal = { version: version + 1, content };
  return savedProposal;
}

function saveAsColleague(changes) {
  return applyUpdate({
    ...savedProposal,
    content: { ...savedProposal.content, ...changes },
  });
}

function openEditor() {
  const storage = {
    read: () => storedDraft,
    write: draft => Boolean((storedDraft = draft)),
    remove: () => (storedDraft = null),
  };
  const store = createDraftStore({
    proposal: savedProposal,
    storage,
    sendUpdate,
    fetchProposal: async () => savedProposal,
  });
  store.subscribe(jest.fn());
  return store;
}

beforeEach(() => {
  jest.useFakeTimers();
  savedProposal = { version: 1, content: { summary: '', need: '' } };
  storedDraft = null;
  sendUpdate = jest.fn(applyUpdate);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('consecutive edits are saved in one request, which removes the local draft', async () => {
  const store = openEditor();
  store.updateContent({ summary: 'W' });
  store.updateContent({ summary: 'We' });

  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

  expect(savedProposal).toEqual({
    version: 2,
    content: { summary: 'We', need: '' },
  });
  expect(storedDraft).toBeNull();
});

test('an unsaved edit is restored when the editor opens again', () => {
  openEditor().updateContent({ summary: 'Unsaved' });

  expect(openEditor().getState().draft.content.summary).toBe('Unsaved');
});

test('a save is retried after a network failure', async () => {
  sendUpdate.mockRejectedValueOnce(OFFLINE_ERROR);
  openEditor().updateContent({ summary: 'Text' });

  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS + RETRY_DELAY_MS);

  expect(savedProposal.content.summary).toBe('Text');
});

test('a save whose response was lost does not conflict with the next edit', async () => {
  sendUpdate.mockImplementationOnce(async update => {
    await applyUpdate(update);
    throw OFFLINE_ERROR;
  });
  const store = openEditor();
  store.updateContent({ summary: 'First' });
  await store.saveDraft();

  store.updateContent({ summary: 'First and second' });

  expect(await store.saveAllChanges()).toBe(true);
  expect(savedProposal.content.summary).toBe('First and second');
});

test('content that the server refused is replaced by its correction', async () => {
  sendUpdate.mockRejectedValueOnce(
    new ApiError('validation_failed', 'Too long', 422),
  );
  const store = openEditor();
  store.updateContent({ summary: 'Refused' });
  await store.saveDraft();

  store.updateContent({ summary: 'Corrected' });
  await store.saveDraft();

  expect(savedProposal.content.summary).toBe('Corrected');
});

test('a newer version of another section is merged and saved', async () => {
  const store = openEditor();
  store.updateContent({ summary: 'Own' });
  await saveAsColleague({ need: 'Other' });

  await store.saveAllChanges();

  expect(savedProposal.content).toEqual({ summary: 'Own', need: 'Other' });
});

test('a conflict pauses saving and survives a reload with both texts', async () => {
  const store = openEditor();
  store.updateContent({ summary: 'Own' });
  await saveAsColleague({ summary: 'Other' });

  expect(await store.saveAllChanges()).toBe(false);
  expect(savedProposal.content.summary).toBe('Other');
  expect(openEditor().getState().draft.conflicts).toEqual([
    { path: ['summary'], ownText: 'Own', otherText: 'Other' },
  ]);
});

test('an outdated response does not revert the content', async () => {
  const [store, outdatedProposal] = [openEditor(), savedProposal];
  store.receiveProposal(await saveAsColleague({ need: 'Other' }));

  store.receiveProposal(outdatedProposal);

  expect(store.getState().draft.content.need).toBe('Other');
});

test('an idle tab leaves the local draft of another tab', async () => {
  const idleStore = openEditor();
  openEditor().updateContent({ summary: 'Unsaved' });

  idleStore.receiveProposal(await saveAsColleague({ need: 'Other' }));

  expect(storedDraft.content.summary).toBe('Unsaved');
});
