import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, renameSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { PANEL_DIRECTORY, ROOT_DIRECTORY } from './environment';
import { expect, test as phoneTest } from './fixtures';
import { Panel } from './panel';
import { loadTranslations } from './translations';

const BUILD_TIMEOUT_MS = 100_000;

function isPanelBuilt(): boolean {
  return existsSync(path.join(PANEL_DIRECTORY, 'index.html'));
}

/** Build into the directory that the API serves. Playwright deletes it before each run. */
async function buildPanel(): Promise<void> {
  const outputDirectory = `${PANEL_DIRECTORY}-incomplete`;
  // Only the worker that creates the directory builds, and the others wait for it.
  const isFirstWorker =
    mkdirSync(outputDirectory, { recursive: true }) !== undefined;
  if (isFirstWorker && !isPanelBuilt()) {
    await promisify(execFile)(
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
    renameSync(outputDirectory, PANEL_DIRECTORY);
  }
  await expect.poll(isPanelBuilt, { timeout: BUILD_TIMEOUT_MS }).toBe(true);
}

/** `panel` uses the test's own page; a phone in the same test is `secondPhone`. */
export const test = phoneTest.extend<{ panel: Panel }>({
  async panel({ page, locale }, provide) {
    // Built on first use, so that a run without a panel test does not wait for it.
    if (!isPanelBuilt()) {
      await buildPanel();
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
