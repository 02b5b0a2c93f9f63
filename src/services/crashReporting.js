import { Platform } from 'react-native';
import { scrubCrashReport } from '../utils/crashReportScrubber';

export function startCrashReporting({ config, crashReporter }) {
  if (!config.sentryDsn) {
    return;
  }
  crashReporter.initialize({
    dsn: config.sentryDsn,
    release: `ritpas@${config.appVersion}`,
    initialScope: { tags: { os: `${Platform.OS} ${Platform.Version}` } },
    // The native SDK bypasses `beforeSend`, and stores undelivered events on the phone.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    // Request and console breadcrumbs contain coordinates.
    maxBreadcrumbs: 0,
    beforeSend: scrubCrashReport,
  });
}
