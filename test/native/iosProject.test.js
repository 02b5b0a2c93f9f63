import { parse as parsePlist } from 'plist';
import { name as appName, version as appVersion } from '../../app.json';
import { readProjectFile } from './projectFiles';

const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const readPlist = fileName =>
  parsePlist(readProjectFile(`ios/Ritpas/${fileName}`));

function readUsageTexts(language) {
  const content = readProjectFile(
    `ios/Ritpas/${language}.lproj/InfoPlist.strings`,
  );
  const matches = [...content.matchAll(/^"(\w+)" = "(.+)";$/gm)];
  return Object.fromEntries(matches.map(([, key, text]) => [key, text]));
}

const info = readPlist('Info.plist');
const project = readProjectFile('ios/Ritpas.xcodeproj/project.pbxproj');

test.each(['en', 'nl'])('explains every permission in %s', language => {
  expect(Object.keys(readUsageTexts(language))).toEqual(USAGE_KEYS);
});

test('declares the English usage texts as the defaults', () => {
  expect(info).toMatchObject(readUsageTexts('en'));
});

test('compiles a handler for each permission of the adapter', () => {
  expect(readProjectFile('ios/Podfile')).toContain(
    "setup_permissions(['Camera', 'LocationAlways', 'LocationWhenInUse', 'Notifications'])",
  );
});

test('runs in the background for location only', () => {
  expect(info.UIBackgroundModes).toEqual(['location']);
});

test('opens the custom scheme', () => {
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['ritpas']);
});

test('claims universal links and saved passwords for the configured host', () => {
  expect(readPlist('Ritpas.entitlements')).toMatchObject({
    'com.apple.developer.associated-domains': [
      'applinks:$(APP_LINK_HOST)',
      'webcredentials:$(APP_LINK_HOST)',
    ],
  });
});

test('refuses cleartext traffic to the internet', () => {
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('registers the icon font', () => {
  expect(info.UIAppFonts).toEqual(['MaterialDesignIcons.ttf']);
});

test('starts the registered component from the scene delegate', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;

  expect(scene.UISceneDelegateClassName).toBe(
    '$(PRODUCT_MODULE_NAME).SceneDelegate',
  );
  expect(readProjectFile('ios/Ritpas/SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});

test.each([
  'SceneDelegate.swift in Sources',
  'InfoPlist.strings in Resources',
  'PrivacyInfo.xcprivacy in Resources',
])('builds %s', buildFile => {
  expect(project).toContain(`/* ${buildFile} */,`);
});

test('has the version of app.json in both configurations', () => {
  const versions = [...project.matchAll(/MARKETING_VERSION = (.+);/g)].map(
    match => match[1],
  );

  expect(versions).toEqual([appVersion, appVersion]);
});

test('declares no tracking in the privacy manifest', () => {
  expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
});
