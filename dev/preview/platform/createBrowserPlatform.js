import { version } from '../../../package.json';
import { MapView, Marker, Polygon, Polyline } from '../map';
import DatePicker from './DatePicker';
import { files } from './files';
import { geolocation } from './geolocation';
import { images } from './images';
import { links } from './links';
import { createSocket, httpAdapter, network } from './network';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { keyValueStorage, secureStorage } from './storage';
import { wallet } from './wallet';

/** The browser's counterpart of `createNativePlatform`. */
export function createBrowserPlatform() {
  return {
    config: {
      apiUrl: `${location.origin}/api`,
      appVersion: version,
      sentryDsn: '',
      linkPrefixes: ['ritpas://', import.meta.env.VITE_PUBLIC_URL],
    },
    httpAdapter,
    createSocket,
    getDeviceLanguage: () =>
      navigator.language.startsWith('nl') ? 'nl' : 'en',
    secureStorage,
    keyValueStorage,
    files,
    network,
    geolocation,
    permissions,
    images,
    notifications,
    links,
    wallet,
    hasNativeAnimationDriver: false,
    haptics: { triggerFeedback: () => {} },
    crashReporter: {
      initialize: () => {},
      captureException: error => console.error(error),
    },
    map: { MapView, Marker, Polyline, Polygon },
    DatePicker,
  };
}
