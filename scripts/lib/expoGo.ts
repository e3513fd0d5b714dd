import expo from 'expo/package.json' with { type: 'json' };

/** Each build of Expo Go opens projects of one SDK only. */
export const [EXPO_SDK] = expo.version.split('.');

/** Offline, Expo knows no account, and Expo Go on an iPhone refuses a project without one. */
export function expoGoSettings(env: { EXPO_OFFLINE?: string }): { EXPO_OFFLINE: string } {
  return { EXPO_OFFLINE: env.EXPO_OFFLINE ?? '0' };
}

export const EXPO_GO_STEPS = `
The phone needs Expo Go for SDK ${EXPO_SDK}, which is seldom the one in the stores.
  Android  Install it from https://expo.dev/go
  iPhone   Install it from https://sign.expo.dev, and sign in to it with an Expo account.
           Run "npx expo login" here with the same account first.
Then scan the code below. docs/phone-builds.md has a way without Expo Go.
`;
