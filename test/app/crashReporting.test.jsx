import { scrubCrashReport } from '../../src/utils/crashReportScrubber';
import { createFakePlatform } from '../fakePlatform/createFakePlatform';
import { renderApp } from '../renderApp';

test.each([
  ['Authorization: Bearer abc.def', 'Authorization: [redacted]'],
  ['bad token eyJhbGci.eyJzdWIi.c2ln', 'bad token [redacted]'],
  [
    'GET /locations?bbox=5.1,52.0,5.2,52.1 failed',
    'GET /locations[redacted] failed',
  ],
  [
    'cannot open ritpas://sign-in?code=abc',
    'cannot open ritpas://sign-in[redacted]',
  ],
  ['no user sanne@voorbeeld.nl', 'no user [redacted]'],
  ['card 4111 1111 1111 1111 refused', 'card [redacted] refused'],
  ['card 4111111111111111 refused', 'card [redacted] refused'],
  ['token NL-RIT-C12345678-X', 'token [redacted]'],
  ['token NL-RIT-100001', 'token [redacted]'],
  ['uid 04A1B2C3D4E5F6', 'uid [redacted]'],
  ['payload c2VjcmV0IHdhbGxldCBwYXlsb2FkIGRhdGE=', 'payload [redacted]'],
  ['position 52.0876, 5.1060', 'position [redacted], [redacted]'],
  [
    "Cannot read property 'id' of undefined",
    "Cannot read property 'id' of undefined",
  ],
])('scrubs the exception text %p', (value, expectedValue) => {
  const event = scrubCrashReport({
    exception: { values: [{ type: 'Error', value }] },
  });

  expect(event.exception.values).toEqual([
    { type: 'Error', value: expectedValue },
  ]);
});

test('drops every field that may hold personal data', () => {
  const event = scrubCrashReport({
    release: 'ritpas@1.0.0',
    user: { email: 'sanne@voorbeeld.nl' },
    request: { headers: { Authorization: 'Bearer abc' } },
    extra: { last4: '4821' },
    contexts: { state: { last4: '4821' } },
    breadcrumbs: [{ message: 'GET /locations' }],
    tags: { os: 'ios 26', last4: '4821' },
  });

  expect(event).toEqual({ release: 'ritpas@1.0.0', tags: { os: 'ios 26' } });
});

test('starts Sentry with the scrubber, and without native storage or breadcrumbs', async () => {
  const platform = createFakePlatform();
  platform.config.sentryDsn = 'https://key@sentry.test/1';

  await renderApp({ platform });

  expect(platform.crashReporter.initialize).toHaveBeenCalledWith(
    expect.objectContaining({
      beforeSend: scrubCrashReport,
      enableNative: false,
      maxBreadcrumbs: 0,
    }),
  );
});
