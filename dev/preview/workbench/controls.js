import { createControls } from '../../control/createControls.mjs';

// vite.config.mjs proxies these paths.
export const controls = createControls({
  apiUrl: '/api',
  simulatorsUrl: '/simulators',
  controlUrl: '/control',
});
