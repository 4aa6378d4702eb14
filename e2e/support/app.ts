import { test as base, expect, type Page } from '@playwright/test';

/** Fails a test whose page threw. */
export const test = base.extend({
    page: async ({ page }, provide) => {
        const errors: string[] = [];
        page.on('pageerror', error => errors.push(error.stack ?? error.message));
        await provide(page);
        expect(errors).toEqual([]);
    },
});

export { expect };

/** Screens under the top one stay in the page, hidden, so only what is visible counts. */
export const byId = (page: Page, testID: string) => page.getByTestId(testID).filter({ visible: true });
export const byText = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export async function tap(page: Page, ...testIDs: string[]) {
    for (const testID of testIDs) await byId(page, testID).first().click();
}

/** A fresh install, past Welcome and the tour, with the clock running from `time`. */
export async function openApp(page: Page, time = '2027-05-04T09:00+01:00') {
    await page.clock.install({ time: new Date(time) });
    await page.goto('/');
    await tap(page, 'welcome-start', 'tour-skip');
}
