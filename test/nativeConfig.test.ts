import { execFileSync } from 'node:child_process';

const output = execFileSync(process.execPath, ['scripts/expo.mjs', 'config', '--type', 'introspect', '--json']);
const { android, ios } = JSON.parse(output.toString())._internal.modResults;
const { manifest } = android.manifest;
const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

test('nothing goes to a cloud backup or a push service', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
    expect(ios.entitlements).not.toHaveProperty('aps-environment');
});

test('there is no microphone, overlay or storage permission', () => {
    expect(permissions.filter(name => /RECORD_AUDIO|ALERT_WINDOW|STORAGE/.test(name))).toEqual([]);
    expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
});

test('reminders are exact, and the database has room for years', () => {
    expect(permissions).toContain('android.permission.USE_EXACT_ALARM');
    expect(android.gradleProperties).toContainEqual(
        expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '200' })
    );
});
