import path from 'node:path';
import { defineConfig } from 'vite';

// Libraries ship their browser builds as `.web.js` files, and JSX in `.js` files.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];
const moduleTypes = { '.js': 'jsx' };

function createProxyEntry(prefix, target) {
  return {
    [`${prefix}/`]: {
      target,
      changeOrigin: true,
      ws: true,
      rewriteWsOrigin: true,
      rewrite: requestPath => requestPath.slice(prefix.length),
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: path.join(import.meta.dirname, '../.cache/vite'),
  logLevel: 'warn',
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes,
      checks: { moduleLevelDirective: false, pluginTimings: false },
    },
  },
  server: {
    host: '127.0.0.1',
    strictPort: true,
    proxy: {
      ...createProxyEntry('/api', process.env.PUBLIC_URL),
      ...createProxyEntry('/simulators', process.env.SIMULATORS_URL),
      ...createProxyEntry('/control', process.env.CONTROL_URL),
    },
  },
}));
