/** @jest-environment node */
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PREBUILD_TIMEOUT_MS = 240_000;

let projectDirectory;
let manifest;
let infoPlist;

// Prebuild rewrites package.json, so it runs on a copy of the project.
beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'murmo-prebuild-'));
  const resolve = (name) => [path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name)];
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins', 'src/i18n']) {
    cpSync(...resolve(name), { recursive: true });
  }
  symlinkSync(...resolve('node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  const readOutput = (name) => readFileSync(path.join(projectDirectory, name), 'utf8');
  manifest = readOutput('android/app/src/main/AndroidManifest.xml');
  infoPlist = readOutput('ios/Murmo/Info.plist');
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test.each([
  'CAMERA',
  'RECORD_AUDIO',
  'MODIFY_AUDIO_SETTINGS',
  'CALL_PHONE',
  'READ_PHONE_NUMBERS',
  'MANAGE_OWN_CALLS',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MICROPHONE',
  'FOREGROUND_SERVICE_PHONE_CALL',
])('Android requests %s', (name) => {
  expect(manifest).toContain(`<uses-permission android:name="android.permission.${name}"/>`);
});

test.each([
  'BIND_TELECOM_CONNECTION_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CONTACTS',
  'WRITE_EXTERNAL_STORAGE',
])('Android does not request %s', (name) => {
  expect(manifest).not.toContain(`<uses-permission android:name="android.permission.${name}"/>`);
});

test('Android runs calls in a foreground service that may use the microphone', () => {
  const [service] = manifest.match(/<service [^>]*VoiceConnectionService[^>]*>/);

  expect(service).toContain('android:foregroundServiceType="phoneCall|microphone"');
  expect(service).toContain('android:label="Murmo"');
  expect(service).toContain('android.permission.BIND_TELECOM_CONNECTION_SERVICE');
});

test("other apps cannot start CallKeep's background service", () => {
  expect(manifest).toMatch(/RNCallKeepBackgroundMessagingService" android:exported="false"/);
});

test('the layout is not mirrored on a phone with a right-to-left language', () => {
  expect(infoPlist).toMatch(/ExpoLocalization_supportsRTL<\/key>\s*<false\/>/);
});

test.each(['audio', 'voip'])('iOS has the background mode %s', (mode) => {
  const [modes] = infoPlist.match(/UIBackgroundModes<\/key>\s*<array>.*?<\/array>/s);

  expect(modes).toContain(`<string>${mode}</string>`);
});

test.each(['Camera', 'Microphone'])('iOS explains why it uses the %s', (device) => {
  expect(infoPlist).toMatch(new RegExp(`NS${device}UsageDescription</key>\\s*<string>Murmo uses`));
});
