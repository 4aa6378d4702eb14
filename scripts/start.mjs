import { spawnSync } from 'node:child_process';

console.log(`The app opens in your browser.
For a phone: npx expo run:android --device, or npx expo run:ios --device (needs Android Studio or Xcode).\n`);

const { status } = spawnSync(process.execPath, ['scripts/expo.mjs', 'start', '--web', ...process.argv.slice(2)], {
    stdio: 'inherit',
    // Without a terminal, Expo would try to download its developer tools.
    env: { ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }), ...process.env },
});
process.exit(status ?? 1);
