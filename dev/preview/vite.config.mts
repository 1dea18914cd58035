import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './workletsPlugin.mts';

const apiPort = process.env.PORT ?? 8000;
const server = {
  host: '127.0.0.1',
  port: Number(process.env.PREVIEW_PORT ?? 5173),
  strictPort: true,
};

// React Native libraries ship .web.* variants, and JSX in .js files.
const BASE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [
  ...BASE_EXTENSIONS.map(extension => `.web${extension}`),
  ...BASE_EXTENSIONS,
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  cacheDir: '../../node_modules/.vite-preview',
  plugins: [react(), createWorkletsPlugin()],
  define: {
    global: 'globalThis',
    __DEV__: command === 'serve',
    'import.meta.env.API_URL': JSON.stringify(`http://localhost:${apiPort}`),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
    // With Vite's default fields, moment's locales register on a second copy of moment.
    mainFields: ['browser', 'module'],
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      plugins: [createWorkletsPlugin()],
    },
  },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes },
  },
  server,
  preview: server,
}));
