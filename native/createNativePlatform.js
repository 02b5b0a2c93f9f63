import MapView, { Marker, Polygon, Polyline } from 'react-native-maps';
import { io } from 'socket.io-client';
import { createConfig } from './config';
import { crashReporter } from './crashReporter';
import DatePicker from './DatePicker';
import { files } from './files';
import { geolocation } from './geolocation';
import { haptics } from './haptics';
import { images } from './images';
import { keyValueStorage } from './keyValueStorage';
import { getDeviceLanguage } from './language';
import { links } from './links';
import { network } from './network';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { secureStorage } from './secureStorage';
import { wallet } from './wallet';

/** Builds the platform object that App receives on a phone. Throws if `apiUrl` is missing or invalid. */
export function createNativePlatform({ apiUrl, sentryDsn }) {
  const config = createConfig({ apiUrl, sentryDsn, isRelease: !__DEV__ });

  return {
    config,
    hasNativeAnimationDriver: true,
    httpAdapter: 'xhr',
    createSocket: io,
    getDeviceLanguage,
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
    haptics,
    crashReporter,
    map: { MapView, Marker, Polyline, Polygon },
    DatePicker,
  };
}
