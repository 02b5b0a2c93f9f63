/* global jest */
import { Pressable, View } from 'react-native';
import { createFakeMap } from './createFakeMap';
import {
  createFakeFiles,
  createFakeKeyValueStorage,
  createFakeSecureStorage,
} from './createFakeStorage';

const createGrantedPermissions = () => ({
  camera: 'granted',
  location: 'granted',
  backgroundLocation: 'granted',
  notifications: 'granted',
  exactAlarms: 'granted',
});

const createFakePermissions = ({ permissionStatuses, permissionAnswers }) => ({
  getStatus: jest.fn(async name => permissionStatuses[name]),
  requestPermission: jest.fn(async name => {
    if (permissionStatuses[name] === 'denied') {
      permissionStatuses[name] = permissionAnswers[name];
    }
    return permissionStatuses[name];
  }),
  openSettings: jest.fn(async () => {}),
});

function createFakeNotifications({ notifications }) {
  const storeNotification = async notification => {
    notifications.set(notification.id, notification);
  };

  return {
    showNotification: jest.fn(storeNotification),
    scheduleNotification: jest.fn(storeNotification),
    cancelNotification: jest.fn(async id => {
      notifications.delete(id);
    }),
    cancelAllNotifications: jest.fn(async () => notifications.clear()),
    startForegroundService: jest.fn(async () => {}),
    stopForegroundService: jest.fn(async () => {}),
  };
}

const createSubscribe = subscribers =>
  jest.fn(subscriber => {
    subscribers.add(subscriber);
    return () => {
      subscribers.delete(subscriber);
    };
  });

/** An in-memory phone; `renderApp` connects it to the fake API. Tests act on it through `controls`. */
export function createFakePlatform() {
  const positionWatchers = new Set();
  const linkListeners = new Set();
  const controls = {
    storedItems: new Map(),
    storedFiles: new Map(),
    notifications: new Map(),
    permissionStatuses: createGrantedPermissions(),
    // What the user answers when a permission whose status is 'denied' is requested.
    permissionAnswers: createGrantedPermissions(),
    mapCamera: { animateToRegion: jest.fn(), fitToCoordinates: jest.fn() },
    getWatchers: () => [...positionWatchers],
    setPosition: position =>
      [...positionWatchers].forEach(({ onPosition }) =>
        onPosition({ accuracyMeters: 5, ...position }),
      ),
    openLink: url => linkListeners.forEach(listener => listener(url)),
  };

  return {
    controls,
    config: {
      apiUrl: 'https://api.ritpas.test',
      appVersion: '1.0.0',
      sentryDsn: null,
      linkPrefixes: ['ritpas://', 'https://api.ritpas.test'],
    },
    getDeviceLanguage: jest.fn(() => 'en'),
    secureStorage: createFakeSecureStorage(),
    keyValueStorage: createFakeKeyValueStorage(controls.storedItems),
    files: createFakeFiles(controls.storedFiles),
    geolocation: { watchPosition: createSubscribe(positionWatchers) },
    permissions: createFakePermissions(controls),
    images: {
      takePhoto: jest.fn(async () => ({ uri: 'file:///cache/camera.jpg' })),
      pickPhoto: jest.fn(async () => ({ uri: 'file:///cache/library.jpg' })),
      resizeImage: jest.fn(async () => ({
        uri: 'file:///cache/resized.jpg',
        sizeBytes: 400000,
      })),
    },
    notifications: createFakeNotifications(controls),
    links: {
      getInitialUrl: jest.fn(async () => null),
      subscribe: createSubscribe(linkListeners),
      openUrl: jest.fn(async () => {}),
    },
    wallet: {
      isAvailable: jest.fn(async () => true),
      hasCard: jest.fn(async () => false),
      addCard: jest.fn(async ({ fetchPayload }) => {
        await fetchPayload({
          wallet: 'google',
          deviceId: 'device',
          walletAccountId: 'account',
        });
        return 'added';
      }),
      AddButton: ({ onPress }) => (
        <Pressable role="button" aria-label="Add to wallet" onPress={onPress} />
      ),
    },
    hasNativeAnimationDriver: true,
    haptics: { triggerFeedback: jest.fn() },
    // A reported error fails the test, unless the test replaces this implementation.
    crashReporter: {
      initialize: jest.fn(),
      captureException: jest.fn(error => console.error(error)),
    },
    map: createFakeMap(controls.mapCamera),
    DatePicker: props => <View {...props} testID="date-picker" />,
  };
}
