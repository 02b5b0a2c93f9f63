import App from '../../../src/App';
import { createBrowserPlatform } from '../platform/createBrowserPlatform';
import { deliverLink } from '../platform/links';
import './device.css';
import { getDeviceState, updateDeviceState } from './deviceState';
import NotificationBanners from './NotificationBanners';

const platform = createBrowserPlatform();
const hasSystemBars = new URLSearchParams(location.search).has('systemBars');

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
