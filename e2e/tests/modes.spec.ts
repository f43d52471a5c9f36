import { expect, press, sees, test } from '../support';

test('acceptance 1: a new account shows the empty prompt and no scores', async ({ person, open }) => {
  const page = await open(await person('Rose', { purposes: [] }));
  await sees(page, 'Connect a device or log your first meal.');
  await expect(page.getByText(/metabolic|stress|energy/i)).toHaveCount(0);
});

test('acceptance 10: care mode scales the text up and shows four tiles', async ({ person, open }) => {
  const page = await open(await person('Rose'));
  await press(page, 'Settings');
  const care = page.getByRole('radio', { name: 'Care' });
  const textSize = () => care.getByText('Care').evaluate((text) => parseFloat(getComputedStyle(text).fontSize));
  const before = await textSize();
  await care.click();
  await page.goto(new URL(page.url()).origin);
  await expect(page.getByTestId('care-tile')).toHaveCount(4);
  await press(page, 'Menu');
  await press(page, /^Settings/);
  expect(await textSize()).toBeGreaterThan(before);
});
