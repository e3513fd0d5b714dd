import { APP_SCHEME } from '@chagok/contract';
import { crypto } from '../doubles/crypto';
import { haptics } from '../doubles/haptics';
import { loopbackFetch } from '../doubles/Network';
import { secureStore } from '../doubles/secureStore';
import type { Phone } from './Phone';

/**
 * Puts a phone under a fresh module registry. Only the native side of each library is replaced,
 * so its JavaScript, with its argument checks and platform branches, is the real one.
 */
export function connectDoubles(phone: Phone) {
  process.env.EXPO_PUBLIC_API_URL = phone.backend.url;
  connectNetwork(phone);
  connectReactNative(phone);
  connectExpoModules(phone);
  connectSharing(phone);

  // Loading Expo installs its own `fetch`, whose native side is missing here.
  require('expo');
  globalThis.fetch = loopbackFetch as typeof fetch;

  const asyncStorage = require('@react-native-async-storage/async-storage/jest/async-storage-mock');
  asyncStorage.__INTERNAL_MOCK_STORAGE__ = phone.asyncStorage;
  jest.doMock('@react-native-async-storage/async-storage', () => asyncStorage);
}

function connectNetwork({ network, system }: Phone) {
  jest.doMock('react-native/Libraries/Network/RCTNetworking', () => ({
    __esModule: true,
    default: network.nativeModule(system),
  }));
  globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
  globalThis.FormData = require('react-native/Libraries/Network/FormData').default;

  const { DeviceEventEmitter, NativeModules } = require('react-native');
  Object.assign(NativeModules.RNCNetInfo, {
    configure() {},
    getCurrentState: async () => network.netInfoState,
  });
  system.on('network', () =>
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', network.netInfoState),
  );
}

function connectReactNative({ system, openedUrls, dateDialog }: Phone) {
  const { AppState, Linking, NativeModules } = require('react-native');
  const subscribe = (event: string, listener: (value: unknown) => void) => {
    system.on(event, listener);
    return { remove: () => system.off(event, listener) };
  };

  AppState.currentState = 'active';
  system.on('appState', (state) => (AppState.currentState = state));
  AppState.addEventListener = (type: string, listener: () => void) =>
    subscribe(type === 'change' ? 'appState' : type, listener);

  Linking.addEventListener = subscribe;
  Linking.openURL = async (url: string) => openedUrls.push(url) > 0;
  Linking.openSettings = () => Linking.openURL('app-settings:');

  for (const name of [
    'RNCDatePicker',
    'RNCMaterialDatePicker',
    'RNCTimePicker',
    'RNCMaterialTimePicker',
  ]) {
    NativeModules[name] = dateDialog.nativeModule;
  }
}

function connectSharing({ sharedTexts }: Phone) {
  require('react-native').Share.share = async ({ message }: { message: string }) =>
    sharedTexts.push(message);
  // Nothing draws here, so an image is just the signature of a PNG.
  const toDataURL = (_view: number, _size: object, done: (png: string) => void) =>
    done('iVBORw0KGgo=');
  const { TurboModuleRegistry } = require('react-native');
  Object.assign(TurboModuleRegistry.getEnforcing('RNSVGSvgViewModule'), { toDataURL });
}

function connectExpoModules(phone: Phone) {
  const doubles: Record<string, object | null> = {
    ...phone.calendar.nativeModules(),
    ...phone.notifications.nativeModules(),
    ...phone.photos.nativeModules(),
    ExpoClipboard: { setStringAsync: async (text: string) => Boolean((phone.clipboard = text)) },
    ExpoCrypto: crypto,
    // A release build, not Expo Go.
    ExpoGo: null,
    ExpoHaptics: haptics(phone.haptics),
    ExpoLocalization: {
      getLocales: () => [{ languageTag: `${phone.language}-KR`, languageCode: phone.language }],
    },
    ExponentConstants: { executionEnvironment: 'bare', manifest: { scheme: APP_SCHEME } },
    ExpoPrint: { print: async ({ html }: { html: string }) => void phone.printed.push(html) },
    ExpoSecureStore: secureStore(phone.keychain),
    ExpoSharing: { shareAsync: async (uri: string) => void phone.sharedFiles.push(uri) },
    ExpoSQLite: phone.sqlite.nativeModule(),
    ExpoWebBrowser: phone.browser.nativeModule(phone.isIos, phone.system),
    FileSystem: phone.disk.nativeModule,
  };

  const core = require('expo-modules-core');
  for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const presetLookUp = core[lookUp];
    core[lookUp] = (name: string) =>
      name in doubles
        ? doubles[name] && Object.assign(new core.NativeModule(), doubles[name])
        : presetLookUp(name);
  }
}
