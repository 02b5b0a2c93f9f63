import { API_URL, SENTRY_DSN } from '@env';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createNativePlatform } from './native/createNativePlatform';
import { registerNotificationHandlers } from './native/notifications';
import App from './src/App';

const platform = createNativePlatform({
  apiUrl: API_URL,
  sentryDsn: SENTRY_DSN,
});

function Root() {
  return createElement(App, { platform });
}

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => Root);
