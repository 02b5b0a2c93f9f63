import '@fontsource/roboto/latin-400.css';
import '@fontsource/roboto/latin-500.css';
import '@fontsource/roboto/latin-600.css';
import '@fontsource/roboto/latin-700.css';
import { lazy } from 'react';
import { createRoot } from 'react-dom/client';

const desktopQuery = matchMedia('(min-width: 760px) and (min-height: 500px)');
desktopQuery.addEventListener('change', () => location.reload());

// The workbench loads this page again in a phone-sized iframe, so that the app's
// window dimensions and modals are those of the phone.
const Page = desktopQuery.matches
  ? lazy(() => import('./workbench/Workbench'))
  : lazy(() => import('./device/DeviceScreen'));

createRoot(document.getElementById('root')).render(<Page />);
