import { execSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

export const API_PORT = Number(process.env.E2E_BASE_PORT ?? 18000);
export const PREVIEW_PORT = API_PORT + 1;

export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const PANEL_URL = `${API_URL}/panel`;

export const PANEL_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'test-results/panel-build',
);

/** Return `DATABASE_URL` with `suffix` appended to its database name. */
export function getDatabaseUrl(suffix: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///damla');
  url.pathname += `_${suffix}`;
  return url.href;
}

export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser')
      .toString()
      .trim()
  );
}
