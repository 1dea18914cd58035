import type { DownloadedFile } from '../../src/services';
import { createFakeServices, type FakeServices } from '../fakes';
import { createFakeConfig } from '../fakes/config';
import { createFakeFiles } from '../fakes/files';
import { createFakeScanner } from '../fakes/scanner';
import { fetchDevItems, SAMPLE_CODES_PATH } from './controls/devApi';
import { getFakeStores } from './previewHandle';

/** Keep every fake's state across a reload, which stands for an app restart. */
function persistFakes(fakes: FakeServices): void {
  for (const [name, store] of getFakeStores(fakes)) {
    store.setState(JSON.parse(localStorage.getItem(name) ?? '{}'));
    store.subscribe(state => localStorage.setItem(name, JSON.stringify(state)));
  }
}

function connectFakesToBrowser({
  links,
  localization,
  clipboard,
}: FakeServices): void {
  links.store.setState({ initialUrl: location.href });
  history.replaceState(null, '', '/');
  links.store.subscribe(({ openedUrls }, previousState) => {
    const url = openedUrls.at(-1);
    if (openedUrls !== previousState.openedUrls && url?.startsWith('http')) {
      window.open(url, '_blank', 'noopener');
    }
  });

  localization.store.setState({
    deviceLanguages: navigator.languages.map(tag => tag.split('-')[0]),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });

  clipboard.store.subscribe(({ text }) =>
    navigator.clipboard.writeText(text ?? ''),
  );
}

export function downloadInBrowser({
  name,
  mimeType,
  content,
}: DownloadedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function createBrowserFakes(): FakeServices {
  const fakes = createFakeServices({
    config: createFakeConfig({ apiUrl: import.meta.env.API_URL }),
    scanner: createFakeScanner(() => fetchDevItems(SAMPLE_CODES_PATH)),
    files: createFakeFiles(downloadInBrowser),
  });
  persistFakes(fakes);
  connectFakesToBrowser(fakes);
  return fakes;
}
