import { XMLParser } from 'fast-xml-parser';
import { readProjectFile } from './projectFiles';

function readXml(relativePath) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  const shouldValidate = true;
  return parser.parse(
    readProjectFile(`android/app/src/main/${relativePath}`),
    shouldValidate,
  );
}

const { manifest } = readXml('AndroidManifest.xml');
const { application } = manifest;

test('requests exactly the permissions that the adapters need', () => {
  const permissionNames = manifest['uses-permission']
    .filter(permission => permission.node !== 'remove')
    .map(permission => permission.name.replace('android.permission.', ''));

  expect(permissionNames.sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'SCHEDULE_EXACT_ALARM',
  ]);
});

test('declares the foreground service with the location type', () => {
  expect(application.service).toMatchObject({
    name: 'app.notifee.core.ForegroundService',
    foregroundServiceType: 'location',
  });
});

test('opens the custom scheme and verified sign-in links', () => {
  const linkFilters = application.activity['intent-filter'].filter(
    filter => filter.data,
  );

  expect(linkFilters).toMatchObject([
    { data: { scheme: 'ritpas' } },
    { autoVerify: 'true', data: { scheme: 'https', path: '/sign-in' } },
  ]);
});

test('takes the Maps key from the build settings', () => {
  expect(application['meta-data']).toEqual({
    name: 'com.google.android.geo.API_KEY',
    value: '${googleMapsApiKey}',
  });
});

test('disables backups', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])(
  'excludes all app data from %s',
  transport => {
    const rules = readXml('res/xml/data_extraction_rules.xml')[
      'data-extraction-rules'
    ];

    expect(rules[transport].exclude.map(rule => rule.domain)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  },
);

test('has the small icon that notifications name', () => {
  expect(readXml('res/drawable/ic_notification.xml').vector.width).toBe('24dp');
});
