import {
  defineConfig,
  type PlaywrightTestOptions,
  type Project,
} from '@playwright/test';
import baseConfig from '../playwright.config';
import type { ProjectOptions } from '../support/fixtures';
import { DESKTOP_VIEWPORT } from '../support/panel';

const PANEL_FILES = '**/screenshots/panel/*.screenshots.ts';
const SMALL_VIEWPORT = { width: 320, height: 568 };

type ScreenshotProject = Project<PlaywrightTestOptions & ProjectOptions>;

const phoneProjects: ScreenshotProject[] = [
  { name: 'light', use: { shouldRunAxe: true } },
  { name: 'dark', use: { colorScheme: 'dark', shouldRunAxe: true } },
  { name: 'large-text', use: { fontScale: 2 } },
  { name: 'arabic', use: { locale: 'ar' } },
  { name: 'hungarian', use: { locale: 'hu', viewport: SMALL_VIEWPORT } },
  { name: 'russian', use: { locale: 'ru', viewport: SMALL_VIEWPORT } },
];

const panelProjects: ScreenshotProject[] = [
  {
    name: 'panel-light',
    use: { viewport: DESKTOP_VIEWPORT, shouldRunAxe: true },
  },
  {
    name: 'panel-dark',
    use: {
      viewport: DESKTOP_VIEWPORT,
      colorScheme: 'dark',
      shouldRunAxe: true,
    },
  },
  { name: 'panel-arabic', use: { viewport: DESKTOP_VIEWPORT, locale: 'ar' } },
  {
    name: 'panel-tablet',
    use: {
      viewport: { width: 820, height: 1180 },
      locale: 'de',
      hasTouch: true,
    },
  },
  {
    name: 'panel-phone',
    use: {
      viewport: { width: 375, height: 740 },
      locale: 'tr',
      hasTouch: true,
    },
  },
];

export default defineConfig<ProjectOptions>({
  ...baseConfig,
  testMatch: '*.screenshots.ts',
  use: { ...baseConfig.use, contextOptions: { reducedMotion: 'reduce' } },
  globalTeardown: '../support/faultReport.ts',
  projects: [
    ...phoneProjects.map(project => ({ ...project, testIgnore: PANEL_FILES })),
    ...panelProjects.map(project => ({ ...project, testMatch: PANEL_FILES })),
  ],
});
