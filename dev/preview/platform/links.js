import { getDeviceState, updateDeviceState } from '../device/deviceState';

const listeners = new Set();

/** Hands `url` to the running app, as a tapped link or notification does. */
export function deliverLink(url) {
  listeners.forEach(listener => listener(url));
}

export const links = {
  // `/?link=<url>` is a cold start from that link.
  getInitialUrl: async () => new URLSearchParams(location.search).get('link'),
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  async openUrl(url) {
    updateDeviceState({ openedUrls: [...getDeviceState().openedUrls, url] });
    if (/^https?:/.test(url)) {
      window.open(url, '_blank', 'noopener');
    }
  },
};
