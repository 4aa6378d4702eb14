const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSIONS = [
    { 'android:name': 'android.permission.USE_EXACT_ALARM' },
    { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

// Without these, Android may deliver a dose reminder or the timer's end an hour late.
module.exports = config =>
    withAndroidManifest(config, mod => {
        const { manifest } = mod.modResults;
        const others = (manifest['uses-permission'] ?? []).filter(
            ({ $ }) => !$['android:name'].endsWith('EXACT_ALARM')
        );
        manifest['uses-permission'] = [...others, ...PERMISSIONS.map($ => ({ $ }))];
        return mod;
    });
