import react from '@vitejs/plugin-react';
import { defineConfig, type Rolldown } from 'vite';
import { addCompileHints, precompressAssets } from './buildPlugins.ts';

const apiUrl = `http://127.0.0.1:${process.env.PORT ?? 8000}`;

// By default each combination of pages gets a chunk, and one page needs about 50 requests.
// A module joins the first group that it matches.
const CHUNK_GROUPS: Rolldown.CodeSplittingGroup[] = [
  { name: 'react', test: /node_modules\/(react|react-dom|react-router)\// },
  {
    name: 'mantine',
    test: /@mantine\/(core|hooks)|lucide-react/,
    minShareCount: 2,
  },
  { name: 'shell', tags: ['$initial'] },
  {
    debugName: 'language',
    name: moduleId => /\/locales\/(\w+)\//.exec(moduleId)?.[1],
  },
  {
    name: 'components',
    test: /panel\/src\/(components|files|i18n)\//,
    minShareCount: 2,
  },
  { name: 'forms', test: /panel\/src\/forms\/(?!CalendarInput|DateField)/ },
];

export default defineConfig({
  root: import.meta.dirname,
  base: '/panel/',
  cacheDir: '../node_modules/.vite-panel',
  plugins: [react(), addCompileHints(), precompressAssets()],
  // With Vite's default fields, moment's locales register on a second copy of moment.
  resolve: { mainFields: ['browser', 'module'] },
  build: {
    reportCompressedSize: false,
    cssCodeSplit: false,
    rolldownOptions: { output: { codeSplitting: { groups: CHUNK_GROUPS } } },
  },
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PANEL_PORT ?? 5174),
    strictPort: true,
    // As in production, the API shares the panel's origin and its session cookie.
    proxy: { '^/(?!panel|$)': { target: apiUrl, ws: true } },
  },
});
