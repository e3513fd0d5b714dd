import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { APP_SCHEME } from '@chagok/contract';
import { globSync } from 'tinyglobby';
import { EXPO_SDK, expoGoSettings } from './lib/expoGo';
import { exportForPhones, HAS_HERMES_COMPILER } from './lib/exportForPhones';
import { APP_DIR, ROOT } from './lib/paths';
import { finished, launchExpo } from './lib/run';
import { runSteps } from './lib/runSteps';

/** Renova's size, which Chagok is to stay under. */
const MOST_BYTECODE_BYTES = 6_770_000;

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  // The camera needs it on Android 9 and earlier.
  'WRITE_EXTERNAL_STORAGE',
];
const IOS_PERMISSIONS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** The config with every plugin applied, which is what a native project would be made from. */
const config = JSON.parse(
  await finished(launchExpo(['config', '--type', 'introspect', '--json'], { stdio: 'pipe' })),
);
const { android, ios } = config._internal.modResults;

/** Gradle merges each library's manifest into the app's, less what the app removes. */
function mergedAndroidPermissions(): string[] {
  const ofLibraries = globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml', {
    cwd: ROOT,
    absolute: true,
  }).flatMap((file) => [
    ...fs.readFileSync(file, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g),
  ]);
  const merged = new Set(ofLibraries.map(([, name = '']) => name));
  for (const { $: entry } of android.manifest.manifest['uses-permission']) {
    if (entry['tools:node'] === 'remove') merged.delete(entry['android:name']);
    else merged.add(entry['android:name']);
  }
  return [...merged].map((name) => name.replace('android.permission.', '')).sort();
}

function usageTextsIn(plist: Record<string, string>): string[] {
  return Object.keys(plist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}

await runSteps({
  'library versions': () => finished(launchExpo(['install', '--check'], { env: { CI: '1' } })),

  'app identity': async () => {
    assert.equal(config.scheme, APP_SCHEME);
    assert.ok(config.ios.bundleIdentifier && config.android.package);
    assert.equal(ios.infoPlist.UIUserInterfaceStyle, 'Light');
    for (const [picture] of JSON.stringify(config).matchAll(/\.\/assets\/[\w-]+\.png/g)) {
      assert.ok(fs.existsSync(path.join(APP_DIR, picture)), `${picture} is missing`);
    }
  },

  'scene life cycle': async () => {
    const scenes = ios.infoPlist.UIApplicationSceneManifest?.UISceneConfigurations;
    const [scene] = scenes?.UIWindowSceneSessionRoleApplication ?? [];
    assert.equal(scene?.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  },

  'the way onto a phone': async () => {
    const page = fs.readFileSync(path.join(ROOT, 'docs/phone-builds.md'), 'utf8');
    assert.deepEqual(new Set(page.match(/(?<=SDK )\d+/g)), new Set([EXPO_SDK]));
    assert.equal(expoGoSettings({}).EXPO_OFFLINE, '0');
  },

  permissions: async () => {
    assert.deepEqual(mergedAndroidPermissions(), ANDROID_PERMISSIONS);
    for (const texts of [ios.infoPlist, config.locales.en.ios, config.locales.ko.ios]) {
      assert.deepEqual(usageTextsIn(texts), IOS_PERMISSIONS);
    }
    assert.deepEqual(ios.entitlements, {});
  },

  'iOS and Android bundles': async () => {
    const apiUrl = 'https://chagok.invalid';
    const { bundles, fonts } = await exportForPhones(apiUrl);
    assert.equal(fonts.length, 1, 'Ionicons should be the only font');
    for (const [platform, file] of Object.entries(bundles)) {
      const bytecode = fs.readFileSync(file);
      assert.ok(bytecode.includes(apiUrl), `EXPO_PUBLIC_API_URL is not in the ${platform} bundle`);
      const fits = !HAS_HERMES_COMPILER || bytecode.length < MOST_BYTECODE_BYTES;
      assert.ok(fits, `The ${platform} bytecode has grown to ${bytecode.length} bytes`);
    }
  },
});
