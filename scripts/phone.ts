import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

const interfaces = Object.values(networkInterfaces()).flat();
const addresses = interfaces.flatMap((entry) =>
  entry?.family === 'IPv4' && !entry.internal ? entry.address : [],
);
// Home routers mostly use 192.168, and containers and VPNs mostly do not.
const address =
  process.env['LAN_ADDRESS'] ??
  addresses.find((found) => found.startsWith('192.168.')) ??
  addresses[0];
if (address === undefined) {
  console.error(
    "This computer is on no network. Join your phone's Wi-Fi, or set LAN_ADDRESS.",
  );
  process.exit(1);
}

const serverUrl = `http://${address}:${process.env['PORT'] ?? 3000}`;
console.log(
  `Phones on this network reach Flatmate at ${serverUrl}. If that address is wrong, set LAN_ADDRESS.`,
);

const server = spawn(process.execPath, ['dist/bin/flatmate.js'], {
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { ...process.env, HOST: '0.0.0.0' },
});
// Expo draws its QR code only when it has the terminal to itself.
const expo = spawn(
  process.execPath,
  ['node_modules/expo/bin/cli', 'start', '--lan', '--go'],
  {
    cwd: 'frontend',
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: address,
      EXPO_NO_TELEMETRY: '1',
    },
  },
);

for (const child of [server, expo]) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    server.kill();
    expo.kill();
  });
}
