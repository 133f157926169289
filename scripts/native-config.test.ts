import { ANDROID_DATABASE_SIZE_MB } from '@kleisma/core/src/storage/storage-limits';
import { execFileSync } from 'node:child_process';

const INTROSPECT_ARGS = ['packages/mobile', 'config', '--type', 'introspect', '--json'];

let nativeConfig;

beforeAll(() => {
  const args = ['--import', 'tsx', require.resolve('./run-expo.ts'), ...INTROSPECT_ARGS];
  const output = execFileSync(process.execPath, args, { encoding: 'utf8' });
  nativeConfig = JSON.parse(output)._internal.modResults;
});

test('the Android release manifest requests only audio settings and vibration', () => {
  const permissionNames = nativeConfig.android.manifest.manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name']);

  expect(permissionNames.sort()).toEqual([
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.VIBRATE',
  ]);
});

test('Android cloud backup is off', () => {
  const [application] = nativeConfig.android.manifest.manifest.application;

  expect(application.$['android:allowBackup']).toBe('false');
});

test('the Android storage cap is raised to fit the library limits', () => {
  expect(nativeConfig.android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: String(ANDROID_DATABASE_SIZE_MB),
  });
});

test('iOS declares no permission prompt and no background mode', () => {
  const keys = Object.keys(nativeConfig.ios.infoPlist);

  expect(keys.filter((key) => /UsageDescription$|^UIBackgroundModes$/.test(key))).toEqual([]);
});
