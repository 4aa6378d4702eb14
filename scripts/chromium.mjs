import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The system's Chromium or Chrome. Undefined leaves the choice to Playwright. */
export const findChromium = () =>
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
        .flatMap(name => (process.env.PATH ?? '').split(delimiter).map(folder => join(folder, name)))
        .find(path => existsSync(path));

export const launchOptions = () => ({
    executablePath: findChromium(),
    args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic'],
});
