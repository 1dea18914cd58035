import { execFileSync } from 'node:child_process';
import { existsSync, renameSync } from 'node:fs';
import path from 'node:path';
import { PANEL_DIRECTORY, ROOT_DIRECTORY } from './environment';
import { expect, test as phoneTest } from './fixtures';
import { Panel } from './panel';
import { loadTranslations } from './translations';

function isPanelBuilt(): boolean {
  return existsSync(path.join(PANEL_DIRECTORY, 'index.html'));
}

/** Build into the directory that the API serves. Playwright deletes it before each run. */
function buildPanel(): void {
  const outputDirectory = `${PANEL_DIRECTORY}-${process.pid}`;
  execFileSync(
    'npx',
    [
      'vite',
      'build',
      'panel',
      '--logLevel',
      'error',
      '--outDir',
      outputDirectory,
    ],
    { cwd: ROOT_DIRECTORY },
  );
  // Another worker may have finished first.
  if (!isPanelBuilt()) {
    renameSync(outputDirectory, PANEL_DIRECTORY);
  }
}

/** `panel` uses the test's own page; a phone in the same test is `secondPhone`. */
export const test = phoneTest.extend<{ panel: Panel }>({
  async panel({ page, locale }, provide) {
    // Built on first use, so that a run without a panel test does not wait for it.
    if (!isPanelBuilt()) {
      buildPanel();
    }
    await provide(
      new Panel(
        page,
        await loadTranslations('panel/src/i18n/locales', locale ?? 'en'),
      ),
    );
    expect(await page.pageErrors({ filter: 'all' })).toEqual([]);
  },
});

export { expect };
