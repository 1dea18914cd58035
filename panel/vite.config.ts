import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const apiUrl = `http://127.0.0.1:${process.env.PORT ?? 8000}`;

export default defineConfig({
  root: import.meta.dirname,
  base: '/panel/',
  cacheDir: '../node_modules/.vite-panel',
  plugins: [react()],
  // With Vite's default fields, moment's locales register on a second copy of moment.
  resolve: { mainFields: ['browser', 'module'] },
  build: { reportCompressedSize: false },
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PANEL_PORT ?? 5174),
    strictPort: true,
    // As in production, the API shares the panel's origin and its session cookie.
    proxy: { '^/(?!panel|$)': { target: apiUrl, ws: true } },
  },
});
