import '@fontsource/roboto/latin-400.css';
import '@fontsource/roboto/latin-500.css';
import '@fontsource/roboto/latin-600.css';
import '@fontsource/roboto/latin-700.css';
import { lazy } from 'react';
import { createRoot } from 'react-dom/client';

const MIN_WORKBENCH_WIDTH = 760;

// The workbench loads this page again in a phone-sized iframe, so that the app's
// window dimensions and modals are those of the phone.
const Page =
  window.innerWidth < MIN_WORKBENCH_WIDTH
    ? lazy(() => import('./device/DeviceScreen'))
    : lazy(() => import('./workbench/Workbench'));

createRoot(document.getElementById('root')).render(<Page />);
