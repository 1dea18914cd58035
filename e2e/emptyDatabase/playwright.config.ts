import { defineConfig } from '@playwright/test';
import baseConfig, { apiServer, previewServer } from '../playwright.config';

export default defineConfig({
  ...baseConfig,
  testIgnore: [],
  webServer: [
    { ...apiServer, command: `${apiServer.command} --no-sample-data` },
    previewServer,
  ],
});
