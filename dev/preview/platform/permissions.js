import { getDeviceState, updateDeviceState } from '../device/deviceState';
import { links } from './links';

const getStatus = async name => getDeviceState()[`${name}Permission`];

export const permissions = {
  getStatus,
  async requestPermission(name) {
    if ((await getStatus(name)) === 'denied') {
      updateDeviceState({ [`${name}Permission`]: 'granted' });
    }
    return getStatus(name);
  },
  openSettings: () => links.openUrl('app-settings:'),
};
