// `web`: the API and the web app, both reloading on a change. `phone`: Expo for a device, beside a running API.
import { execSync } from 'node:child_process';
import concurrently from 'concurrently';
import { buildServer } from './build-server.js';
import { expoEnvironment } from './expo-environment.js';

if (process.argv[2] === 'phone') {
  // Not offline: Expo Go on an iPhone opens only a project that Expo's service has signed.
  const { EXPO_OFFLINE: _offline, ...settings } = expoEnvironment;
  execSync('npx expo start', { cwd: 'app', stdio: 'inherit', env: { ...process.env, ...settings } });
} else {
  await buildServer();
  const API_URL = `http://127.0.0.1:${process.env.PORT ?? 3000}/api`;
  const commands = [
    { name: 'api', command: 'tsx watch server/src/cli.ts' },
    {
      name: 'app',
      command: 'expo start --web --localhost --port 8081',
      cwd: 'app',
      env: { ...expoEnvironment, API_URL },
    },
  ];
  await concurrently(commands, { killOthersOn: ['failure', 'success'] }).result;
}
