import { captureException, init } from '@sentry/react-native';

export const crashReporter = { initialize: init, captureException };
