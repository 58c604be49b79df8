import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const introspect = () =>
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
const { android, ios } = JSON.parse(introspect())._internal.modResults;

// Every permission that the app, or a library's own manifest, puts into an Android build.
const ANDROID_PERMISSIONS = {
  ACCESS_NETWORK_STATE: 'expo-image retries thumbnails when the network returns',
  CAMERA: 'Take photo',
  INTERNET: 'species search',
  POST_NOTIFICATIONS: 'reminders',
  READ_EXTERNAL_STORAGE: 'Choose from gallery, up to Android 12',
  RECEIVE_BOOT_COMPLETED: 'the reminder outlives a restart',
  SCHEDULE_EXACT_ALARM: 'the reminder comes on time',
  VIBRATE: 'the reminder',
  WRITE_EXTERNAL_STORAGE: 'camera and gallery, up to Android 12',
};

describe('Android', () => {
  const entries = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const namesOf = (list) => list.map((entry) => entry['android:name']);
  const blocked = namesOf(entries.filter((entry) => entry['tools:node'] === 'remove'));

  test('asks only for the permissions that the app needs', () => {
    const fromLibraries = Object.keys(require('../../package.json').dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g)])
      .map(([, name]) => name);
    const asked = new Set([...namesOf(entries), ...fromLibraries].filter((name) => !blocked.includes(name)));
    expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual(
      Object.keys(ANDROID_PERMISSIONS),
    );
  });

  test('blocks the microphone, overlays and push', () => {
    const names = [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ];
    expect(blocked).toEqual(expect.arrayContaining(names));
  });

  test('stays light and left to right, whatever the phone is set to', () => {
    expect(android.manifest.manifest.application[0].$['android:supportsRtl']).toBe('false');
    expect(android.strings.resources.string).toContainEqual({
      $: expect.objectContaining({ name: 'expo_system_ui_user_interface_style' }),
      _: 'light',
    });
  });

  test.each([
    ['fullBackupContent', 'full-backup-content'],
    ['dataExtractionRules', 'cloud-backup'],
  ])('keeps pictures and spares out of the cloud backup through %s', (attribute, element) => {
    const resource = android.manifest.manifest.application[0].$[`android:${attribute}`];
    const rules = readFileSync(`plugins/backup-rules/${resource.slice(1)}.xml`, 'utf8').split(element)[1];
    expect(rules.match(/<\w.*\/>/g)).toEqual(
      ['pictures', 'spares'].map((folder) => `<exclude domain="file" path="${folder}" />`),
    );
  });

  test('raises the database limit', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });
});

describe('iOS', () => {
  test('explains the camera and the photos, and asks for nothing else', () => {
    expect(
      Object.fromEntries(Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'))),
    ).toEqual({
      NSCameraUsageDescription: expect.stringContaining('plants'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('plant'),
    });
  });

  test('has no push entitlement or background mode', () => {
    expect([ios.entitlements['aps-environment'], ios.infoPlist.UIBackgroundModes]).toEqual([
      undefined,
      undefined,
    ]);
  });

  test('includes the deck in backups', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });
});
