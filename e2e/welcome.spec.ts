import { byId, byText, expect, openApp, test } from './support/app';

test('Welcome and the tour are shown once', async ({ page }) => {
    await openApp(page);
    await expect(byId(page, 'tour-skip')).toBeHidden();
    await page.reload();
    await expect(byText(page, 'good morning.')).toBeVisible();
    await expect(byId(page, 'tour-skip')).toBeHidden();
});
