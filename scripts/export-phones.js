// Bundles for iOS and Android, which catches imports that only the web accepts. It needs no platform SDK.
import { execSync } from 'node:child_process';
import { expoEnvironment } from './expo-environment.js';

// Hermes's compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

execSync(`npx expo export --platform ios --platform android --output-dir ../dist/phones ${bytecode}`, {
  cwd: 'app',
  stdio: 'inherit',
  env: { ...process.env, ...expoEnvironment },
});
