import type { Page } from '@playwright/test';
import { expect, fill, press, sees, test } from '../support';

const careMenu = (page: Page) => page.getByRole('button', { name: 'Menu', exact: true });

async function chooseCare(page: Page) {
  await press(page, 'Settings');
  await page.getByText('Care', { exact: true }).last().click();
}

test('an expired access token is renewed without losing the write', async ({ person, open }) => {
  const rose = await person('Rose');
  const page = await open(rose);
  const json = { code: 'signedOut', message: 'Please sign in again.' };
  await page.route('**/sync', (route) => route.fulfill({ status: 401, json }), { times: 1 });
  const renewed = page.waitForResponse('**/auth/refresh');
  await chooseCare(page);
  expect((await renewed).status()).toBe(200);
  await expect(careMenu(await open(rose))).toBeVisible();
});

test('the next person on a shared tablet gets nothing of the last', async ({ person, open }) => {
  const [rose, sam] = [await person('Rose', { mode: 'care' }), await person('Sam')];
  const page = await open(rose);
  await press(page, 'Menu');
  await press(page, /^Settings/);
  await press(page, 'Sign out');
  await sees(page, 'Sign out?');
  await press(page, 'Sign out');
  await press(page, 'Sign in');
  await fill(page, 'Email', sam.email);
  await fill(page, 'Password', 'nine pills a day');
  await press(page, 'Sign in');
  await press(page, 'Settings');
  await sees(page, sam.email);
  await expect(page.getByText(/Rose/)).toHaveCount(0);
});
