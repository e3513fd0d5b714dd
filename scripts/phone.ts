import { once } from 'node:events';
import os from 'node:os';
import { EXPO_GO_STEPS, expoGoSettings } from './lib/expoGo';
import { launchBackend, launchExpo } from './lib/run';
import { stopWithParent } from './lib/stopWithParent';

/** Home routers hand out 192.168.x.x. Other addresses are more often a VPN's or Docker's. */
function localNetworkAddress(): string {
  const addresses = Object.values(os.networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  const address = addresses.find((it) => it.startsWith('192.168.')) ?? addresses[0];
  if (!address) throw new Error('Connect this computer to the same network as the phone.');
  return address;
}

// Expo's own setting for the address at which phones reach this computer.
const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? localNetworkAddress();
const port = process.env.PORT ?? '3000';
const url = `http://${host}:${port}`;

console.log(EXPO_GO_STEPS);
const standIn = launchBackend(['stand-in'], {
  // The keyboard is Expo's.
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { HOST: process.env.HOST ?? '0.0.0.0', PORT: port, PUBLIC_URL: url },
});
const expo = launchExpo(['start', ...process.argv.slice(2)], {
  env: {
    ...expoGoSettings(process.env),
    EXPO_PUBLIC_API_URL: url,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  },
});

const children = [standIn, expo];
const stopBoth = (): void => children.forEach((child) => child.kill());
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
stopWithParent();

const [code] = await Promise.race(children.map((child) => once(child, 'exit')));
stopBoth();
process.exitCode = code ?? 0;
