import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { version } from '../../package.json';

const APP_ID = 'kr.chagok.app';
const PAGE = '#F8FAFC';
const SLATE = '#334155';

// iOS 17 renamed the key. Full access lets a later export take the earlier dates out.
const calendarUse = (text: string): Record<string, string> => ({
  NSCalendarsUsageDescription: text,
  NSCalendarsFullAccessUsageDescription: text,
});
const CALENDAR_USE =
  'Chagok adds your schedule to your calendar, and replaces it when you export again.';

const ENGLISH = {
  CFBundleDisplayName: 'Chagok',
  NSCameraUsageDescription: 'Chagok uses the camera to take photos of defects.',
  NSPhotoLibraryUsageDescription: 'Chagok adds the photos that you choose to a defect record.',
  ...calendarUse(CALENDAR_USE),
};
const KOREAN: typeof ENGLISH = {
  CFBundleDisplayName: '차곡',
  NSCameraUsageDescription: '하자 사진을 찍을 때 카메라를 사용해요.',
  NSPhotoLibraryUsageDescription: '고른 사진을 하자 기록에 붙일 때 사진 보관함을 사용해요.',
  ...calendarUse('공사 일정을 캘린더에 넣고, 다시 내보내면 새 날짜로 바꿔요.'),
};

const config: ExpoConfig = {
  name: 'Chagok',
  slug: 'chagok',
  scheme: 'chagok',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: PAGE,
  icon: './assets/icon.png',
  updates: { enabled: false },
  locales: {
    en: { ios: ENGLISH, android: { app_name: ENGLISH.CFBundleDisplayName } },
    ko: { ios: KOREAN, android: { app_name: KOREAN.CFBundleDisplayName } },
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    // A restored copy of the queue would send old edits again, and plans come back by signing in.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: SLATE,
    },
    // Expo's template and the libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CALENDAR',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png', themeColor: PAGE },
  plugins: [
    ['expo-router', { sitemap: false }],
    // Without the scene life cycle, a build made with Xcode 27 crashes at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-calendar', { calendarPermission: CALENDAR_USE, remindersPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: ENGLISH.NSCameraUsageDescription,
        photosPermission: ENGLISH.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: SLATE }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: PAGE },
    ],
  ],
  experiments: { reactCompiler: true },
};

// Reminders are local, so the push entitlement that expo-notifications adds is taken out again.
export default withEntitlementsPlist(config, (withEntitlements) => {
  delete withEntitlements.modResults['aps-environment'];
  return withEntitlements;
});
