import { defineConfig } from 'vite';

const SERVER_URL = `http://127.0.0.1:${process.env.LEEWAY_DEV_PORT ?? 8000}`;

// The .web.js extension selects the libraries' own browser builds; the app has no such file.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  clearScreen: false,
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: { emptyOutDir: true, chunkSizeWarningLimit: 2000, rolldownOptions: { moduleTypes } },
  server: {
    host: '127.0.0.1',
    port: 5173,
    strictPort: true,
    // With one origin for both, the server needs no CORS.
    proxy: { '/submissions': SERVER_URL, '/media': SERVER_URL },
  },
}));
