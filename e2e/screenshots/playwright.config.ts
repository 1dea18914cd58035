import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

export default defineConfig({
  ...baseConfig,
  testMatch: '*.screenshots.ts',
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'arabic', use: { locale: 'ar' } },
    {
      name: 'small',
      use: { locale: 'tr', viewport: { width: 320, height: 568 } },
    },
  ],
});
