import { getButton, openApp, restartApp, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { capturePixels, getPixelColor } from '../support/pixels';
import { getCenter } from '../support/touch';

test('acceptance 12: choosing Arabic translates and mirrors the interface at once', async ({
  page,
}) => {
  await openApp(page);
  const englishSettingsCenter = await getCenter(getButton(page, 'Settings'));
  await tapButton(page, 'Settings');
  const englishBackCenter = await getCenter(getButton(page, 'Back'));

  await tapButton(page, 'Language');
  await tapButton(page, 'العربية');

  const { width } = page.viewportSize();
  await expect(page.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
  expect((await getCenter(getButton(page, 'رجوع'))).x).toBeCloseTo(width - englishBackCenter.x, 0);
  await tapButton(page, 'رجوع');
  await expect(getButton(page, 'مشروع جديد')).toBeVisible();
  expect((await getCenter(getButton(page, 'الإعدادات'))).x).toBeCloseTo(
    width - englishSettingsCenter.x,
    0,
  );
});

test('the light theme survives a restart', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Settings');
  await page.getByRole('radio', { name: 'Light' }).tap();
  await restartApp(page);
  expect(getPixelColor(await capturePixels(page), { x: 2, y: 400 })).toBe('#E6ECEE');
});

test.describe('on a French device', () => {
  test.use({ locale: 'fr-CA' });

  test('a fresh install is in French', async ({ page }) => {
    await openApp(page);
    await expect(getButton(page, 'Nouveau projet')).toBeVisible();
  });
});
