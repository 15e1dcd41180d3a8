import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig, type PreviewServer, type ViteDevServer } from 'vite';

import { PREVIEW_PORT, UNLOCK_SERVER_PORT } from './ports.mts';
import { printPdf } from './printPdf.mts';
import { forwardUpload } from './uploadProxy.mts';

// The UI libraries ship their own browser variants as `.web` files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

// Some React Native libraries ship JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

function addStandInRoutes({
  middlewares,
}: ViteDevServer | PreviewServer): void {
  middlewares.use('/upload-proxy', forwardUpload);
  middlewares.use('/print-pdf', (request, response, next) => {
    printPdf(request, response).catch(next);
  });
}

export default defineConfig({
  root: fileURLToPath(new URL('preview', import.meta.url)),
  clearScreen: false,
  plugins: [
    react(),
    {
      name: 'stand-in-routes',
      configureServer: addStandInRoutes,
      configurePreviewServer: addStandInRoutes,
    },
  ],
  define: { global: 'globalThis', __DEV__: 'true' },
  resolve: {
    extensions,
    alias: {
      'react-native': 'react-native-web',
      '@app': fileURLToPath(new URL('../App/app', import.meta.url)),
    },
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  build: { rolldownOptions: { moduleTypes } },
  server: {
    host: '127.0.0.1',
    port: PREVIEW_PORT,
    strictPort: true,
    proxy: { '/unlock': `http://127.0.0.1:${UNLOCK_SERVER_PORT}` },
  },
});
