import { defineConfig } from '@playwright/test';
import path from 'node:path';
import {
  API_PORT,
  API_URL,
  findChromium,
  getDatabaseUrl,
  PANEL_DIRECTORY,
  PREVIEW_PORT,
  PREVIEW_URL,
  ROOT_DIRECTORY,
} from './support/environment';
import { PHONE_VIEWPORT } from './support/phone';

const serverOptions = {
  cwd: ROOT_DIRECTORY,
  timeout: 300_000,
  reuseExistingServer: Boolean(process.env.E2E_REUSE_SERVERS),
  env: {
    DATABASE_URL: getDatabaseUrl('e2e'),
    PORT: String(API_PORT),
    PREVIEW_PORT: String(PREVIEW_PORT),
    // The API serves the panel, as in production.
    PANEL_PORT: String(API_PORT),
    PANEL_DIRECTORY,
  },
};

export const apiServer = {
  ...serverOptions,
  command: 'mkdir -p "$PANEL_DIRECTORY" && npm run dev:server -- --reset',
  url: `${API_URL}/health`,
};

export const previewServer = {
  ...serverOptions,
  command:
    'npx vite build dev/preview --logLevel error && npx vite preview dev/preview',
  url: PREVIEW_URL,
};

export default defineConfig({
  testMatch: '*.spec.ts',
  testIgnore: 'emptyDatabase/*',
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    viewport: PHONE_VIEWPORT,
    locale: 'en',
    timezoneId: 'Europe/Istanbul',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  webServer: [apiServer, previewServer],
});
