import path from 'node:path';
import { createLogger, defineConfig } from 'vite';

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

/** Closing a page resets its socket, which the proxy would log as an error. */
function createFilteredLogger() {
  const logger = createLogger('warn');
  return {
    ...logger,
    error(message, options) {
      if (!['ECONNRESET', 'EPIPE'].includes(options?.error?.code)) {
        logger.error(message, options);
      }
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: path.join(import.meta.dirname, '../.cache/vite'),
  logLevel: 'warn',
  customLogger: createFilteredLogger(),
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
    // The default lets a page on any localhost port call the control server through the proxy.
    cors: false,
    proxy: {
      ...createProxyEntry('/api', process.env.PUBLIC_URL),
      ...createProxyEntry('/simulators', process.env.SIMULATORS_URL),
      ...createProxyEntry('/control', process.env.CONTROL_URL),
    },
  },
}));
