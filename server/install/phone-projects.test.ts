// `expo prebuild` writes the Xcode and Gradle projects from a template in `node_modules`. It needs no platform SDK.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { expoEnvironment } from '../../scripts/expo-environment.js';

const copy = mkdtempSync(join(tmpdir(), 'timesheet-phones-'));
const app = join(copy, 'app');
const read = (path) => readFileSync(join(app, path), 'utf8');
const {
  API_URL: _apiUrl,
  BUILD: _build,
  ...env
} = { ...process.env, ...expoEnvironment, CI: '1', NODE_ENV: 'production' };
const run = (script, ...args) =>
  execFileSync(process.execPath, [resolve('node_modules', script), ...args], { cwd: app, env });

beforeAll(() => {
  for (const path of ['app/package.json', 'app/app.config.js', 'app/assets'])
    cpSync(path, join(copy, path), { recursive: true });
  writeFileSync(join(copy, 'package.json'), '{"version": "1.2.3"}');
  writeFileSync(join(app, '.env'), 'API_URL=https://books.example.com/api\nBUILD=4\n');
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
  run('expo/bin/cli', 'prebuild', '--no-install');
}, 300_000);
afterAll(() => rmSync(copy, { recursive: true }));

test('the iOS project has scenes, a launch screen and a build number, and asks only for the office network', () => {
  const info = read('ios/Timesheet/Info.plist');
  expect(info).toContain('EXExpoAppSceneDelegate');
  expect(info).toMatch(/UILaunchStoryboardName<\/key>\s*<string>SplashScreen</);
  expect(read('ios/Timesheet/SplashScreen.storyboard')).toContain('SplashScreenLogo');
  expect(info).toMatch(/CFBundleVersion<\/key>\s*<string>1020304</);
  expect(info).toContain('<string>timesheet</string>');
  expect(info.match(/\w+UsageDescription/g)).toEqual(['NSLocalNetworkUsageDescription']);
  expect(read('ios/Timesheet/Supporting/tr.lproj/InfoPlist.strings')).toContain('ofis ağındaki');
  expect(info).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>\s*<key>NSAllowsLocalNetworking<\/key>\s*<true/);
});

test('the Android project has an adaptive icon, a launch screen and a version code, and asks only for what it uses', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const asked = [...manifest.matchAll(/<uses-permission android:name="android.permission.(\w+)"([^>]*)>/g)];
  expect(asked.filter(([, , rest]) => !rest.includes('"remove"')).map(([, name]) => name)).toEqual([
    'INTERNET',
    'VIBRATE',
  ]);
  expect(manifest).not.toContain('usesCleartextTraffic');
  expect(manifest).toContain('android:scheme="timesheet"');
  expect(read('android/app/build.gradle')).toContain('versionCode 1020304');
  expect(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<adaptive-icon');
  expect(existsSync(join(app, 'android/app/src/main/res/drawable-xhdpi/splashscreen_logo.png'))).toBe(true);
});

test('the step by which Xcode and Gradle embed the config finds API_URL in app/.env', () => {
  run('expo-constants/scripts/getAppConfig.js', app, app);
  expect(JSON.parse(read('app.config')).extra.apiUrl).toBe('https://books.example.com/api');
});
