// Generates the iOS and Android projects from the template inside the expo package, and reads
// their manifests. It needs no SDK and no network, and builds nothing.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import process from 'node:process';
import { after, test } from 'node:test';
import { fileURLToPath, URL } from 'node:url';

const require = createRequire(import.meta.url);
const { AndroidConfig } = require('expo/config-plugins');
const plist = createRequire(require.resolve('expo/package.json'))(
  '@expo/plist',
).default;

// In a copy, because prebuild also rewrites package.json.
const app = fileURLToPath(new URL('..', import.meta.url));
const copy = mkdtempSync(join(tmpdir(), 'flatmate-prebuild-'));
after(() => rmSync(copy, { recursive: true }));
for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
  cpSync(join(app, name), join(copy, name), { recursive: true });
}
symlinkSync(join(app, 'node_modules'), join(copy, 'node_modules'));
execFileSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'prebuild',
    '--no-install',
    '--template',
    join(app, 'node_modules/expo/template.tgz'),
  ],
  {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);

const read = (path) => readFileSync(join(copy, path), 'utf8');
const info = plist.parse(read('ios/Flatmate/Info.plist'));
const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
  join(copy, 'android/app/src/main/AndroidManifest.xml'),
);
const [application] = manifest.application;

test('iOS adopts the scene life cycle, without which the iOS 27 SDK’s builds crash at launch', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  assert.match(
    read('ios/Flatmate/AppDelegate.swift'),
    /ExpoReactNativeFactoryProvider/,
  );
});

test('both reach any http:// address that the app accepts', () => {
  // Beside NSAllowsLocalNetworking, iOS would ignore this key.
  assert.deepEqual(
    { ...info.NSAppTransportSecurity },
    { NSAllowsArbitraryLoads: true },
  );
  assert.ok(info.NSLocalNetworkUsageDescription);
  assert.equal(application.$['android:usesCleartextTraffic'], 'true');
});

test('both open flatmate:// links', () => {
  assert.ok(
    info.CFBundleURLTypes.some((type) =>
      type.CFBundleURLSchemes.includes('flatmate'),
    ),
  );
  assert.ok(AndroidConfig.Scheme.hasScheme('flatmate', { manifest }));
});

test('iOS may refresh in the background', () => {
  assert.ok(info.UIBackgroundModes.includes('processing'));
  assert.ok(info.BGTaskSchedulerPermittedIdentifiers.length > 0);
});

test('iOS starts JavaScript when no scene connects, with a method that React Native has', () => {
  assert.match(
    read('ios/Flatmate/AppDelegate.swift'),
    /let factory = .*window == nil.*initializeReactHost\(/s,
  );
  assert.match(
    read(
      'node_modules/react-native/Libraries/AppDelegate/RCTRootViewFactory.h',
    ),
    /initializeReactHostWithLaunchOptions:.*\s+bundleConfiguration:.*\s+devMenuConfiguration:.*;/,
  );
});

test('Android asks for exact alarms and no storage, and keeps the flat out of backups', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(asked.sort(), [
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
  assert.equal(application.$['android:allowBackup'], 'false');
});

test('both carry the version of the server that they are released with', () => {
  const { version } = require('../../package.json');
  assert.equal(info.CFBundleShortVersionString, version);
  assert.ok(
    read('android/app/build.gradle').includes(`versionName "${version}"`),
  );
});

test('iOS gives its reasons for a permission in the phone’s language', () => {
  const german = require('../../core/locales/de.json');
  const strings = read('ios/Flatmate/Supporting/de.lproj/InfoPlist.strings');
  for (const kind of ['Camera', 'PhotoLibrary', 'LocalNetwork']) {
    const english = info[`NS${kind}UsageDescription`];
    assert.ok(german[english] && strings.includes(german[english]), kind);
  }
});
