import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Chagok',
  slug: 'chagok',
  scheme: 'chagok',
  userInterfaceStyle: 'light',
  web: { bundler: 'metro', output: 'single' },
  plugins: [['expo-router', { asyncRoutes: { web: true, default: false } }]],
  experiments: { reactCompiler: true },
};

export default config;
