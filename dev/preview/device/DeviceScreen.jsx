import App from '../../../src/App';
import { createBrowserPlatform } from '../platform/createBrowserPlatform';
import { deliverLink } from '../platform/links';
import './device.css';
import { getDeviceState, updateDeviceState } from './deviceState';
import { emulateFontScale } from './fontScale';
import NotificationBanners from './NotificationBanners';

const platform = createBrowserPlatform();
const hasSystemBars = new URLSearchParams(location.search).has('systemBars');

// Set by `npm run screenshots -- --font-scale`.
if (window.fontScale > 1) {
  emulateFontScale(window.fontScale);
}

// The interface of the workbench and of the end-to-end tests to this page.
window.device = {
  getState: getDeviceState,
  updateState: updateDeviceState,
  deliverLink,
};

export default function DeviceScreen() {
  return (
    <>
      <App platform={platform} />
      <NotificationBanners />
      {hasSystemBars && <div className="system-bars" />}
    </>
  );
}
