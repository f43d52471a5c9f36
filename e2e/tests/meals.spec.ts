import { readFileSync } from 'node:fs';
import { SUBSCRIPTION_ID } from '@hct/domain/billing';
import { MAX_PHOTO_BYTES } from '@hct/domain/meals';
import { DAY, MINUTE } from '@hct/domain/time';
import { putRecord } from '@hct/server/gate/index';
import { findImageWeights } from '@hct/server/meals/model/weights';
import type { TestPerson } from '@hct/server/testing/world';
import type { Page } from '@playwright/test';
import { expect as quickly, fill, press, test as base } from '../support';

const expect = quickly.configure({ timeout: MINUTE });
const fixture = (name: string) => readFileSync(new URL(`../../server/src/meals/fixtures/${name}`, import.meta.url));

/** Rosa, who allows photo analysis, on her Meals screen. */
const test = base.extend<{ rosa: { owner: TestPerson; page: Page } }>({
  rosa: async ({ person, open }, use) => {
    const owner = await person('Rosa', { purposes: ['healthData', 'mealPhotos'] });
    const page = await open(owner);
    await page.goto(new URL('/app/meals', page.url()).href);
    await page.getByRole('button', { name: 'Add a meal' }).last().waitFor();
    await use({ owner, page });
  },
});

test.describe.configure({ timeout: 3 * MINUTE });
test.beforeAll(async () => {
  test.setTimeout(30 * MINUTE);
  await findImageWeights(process.env.MEAL_MODEL_DIR);
});

const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true }).last();
const mealsOf = async (owner: TestPerson) => (await owner.get('/meals')).body;

async function givePhoto(page: Page, label: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, label);
  await (await chooser).setFiles({ name: 'meal.jpg', mimeType: 'image/jpeg', buffer });
}

async function photograph(page: Page, buffer: Buffer) {
  await press(page, 'Add a meal');
  await givePhoto(page, 'Take a photo', buffer);
}

test('acceptance 2: a photo taken offline is pending, and done with calories after reconnecting', async ({
  rosa: { owner, page },
}) => {
  await page.context().setOffline(true);
  await photograph(page, fixture('pizza.jpg'));
  await expect(shown(page, 'analysis-notice')).toContainText('Pending analysis');
  await expect(page.getByRole('img', { name: 'Photo of the meal' }).first()).toBeVisible();
  expect(await mealsOf(owner)).toEqual([]);

  await page.context().setOffline(false);
  await expect(shown(page, 'meal-totals')).toContainText(/\d{3}\skcal.*Estimate.*Probably \d+ to/);
  await expect(page.getByTestId('food').first()).toContainText('Pizza');
  expect(await mealsOf(owner)).toMatchObject([{ status: 'done', estimate: { dish: 'Pizza' } }]);
  await press(page, 'Done');
  await expect(shown(page, 'meal')).toContainText(/Pizza.*About \d{3}\skcal/);
});

test('an unsent photo survives closing the app, and calories typed meanwhile win', async ({ rosa: { page } }) => {
  await page.route('**/photo?*', (route) => route.abort());
  await photograph(page, fixture('pizza.jpg'));
  await press(page, 'Edit name, time or totals');
  await fill(page, 'Calories (kcal)', '420');
  await press(page, 'Save');
  await expect(shown(page, 'meal-totals')).toContainText('420 kcal');
  await page.reload();
  await page.unroute('**/photo?*');
  await expect(page.getByTestId('food').first()).toContainText('Pizza');
  await expect(shown(page, 'meal-totals')).toContainText('420 kcal');
});

test('a photo that is too large, damaged or not food gets a clear answer, and the meal is kept', async ({
  rosa: { owner, page },
}) => {
  await photograph(page, Buffer.alloc(MAX_PHOTO_BYTES + 1));
  await expect(shown(page, 'analysis-notice')).toContainText('The limit is 20 MB');
  await givePhoto(page, 'Choose another photo', Buffer.from('my lunch'));
  await expect(shown(page, 'analysis-notice')).toContainText('damaged or is not a photo');
  await givePhoto(page, 'Choose another photo', fixture('house.jpg'));
  await expect(shown(page, 'analysis-notice')).toContainText('could not see any food');
  expect(await mealsOf(owner)).toMatchObject([{ status: 'failed', reason: 'notFood' }]);
});

test("an iPhone's HEIC photo is analysed", async ({ rosa: { page } }) => {
  await press(page, 'Add a meal');
  await givePhoto(page, 'Choose a photo', fixture('pizza-turned.heic'));
  await expect(page.getByTestId('food').first()).toContainText('Pizza');
});

test('offline, a food is found, its portion and kind are changed, and the meal is logged again', async ({
  rosa: { owner, page },
}) => {
  await page.context().setOffline(true);
  await press(page, 'Add a meal');
  await press(page, /^Search foods/);
  await fill(page, 'Food or dish', 'bananna');
  await press(page, /^Banana 1 whole/);
  await expect(shown(page, 'meal-totals')).toContainText('105 kcal');
  await press(page, 'More Banana');
  await expect(shown(page, 'meal-totals')).toContainText('132 kcal');
  await press(page, /^Banana/);
  await page.getByRole('radio', { name: '2', exact: true }).click();
  await expect(shown(page, 'meal-totals')).toContainText('210 kcal');
  await press(page, /^Banana/);
  await press(page, /^Porridge/);
  await expect(shown(page, 'meal-totals')).toContainText('165 kcal');
  await press(page, 'Done');
  await press(page, 'Add a meal');
  await press(page, 'Log Porridge again');
  await expect(shown(page, 'day-totals')).toContainText('330 kcal');
  await page.context().setOffline(false);
  await expect.poll(() => mealsOf(owner)).toHaveLength(2);
});

test('a typed meal is checked, saved and deleted after a question', async ({ rosa: { page } }) => {
  await press(page, 'Add a meal');
  await press(page, /^Type it in/);
  await fill(page, 'Calories (kcal)', '45000');
  await press(page, 'Save');
  await expect(page.getByText('Enter calories from 0 to 10000.')).toBeVisible();
  await fill(page, 'What was it?', '<b>Nan’s stew</b>');
  await fill(page, 'Calories (kcal)', '450');
  await press(page, 'Save');
  await expect(shown(page, 'day-totals')).toContainText('450 kcal');
  await press(page, /^<b>Nan’s stew<\/b>/);
  await press(page, 'Delete meal');
  await press(page, 'Delete');
  await expect(page.getByText('No meals logged')).toBeVisible();
});

test('water is counted by the glass, and a glass can be taken back', async ({ rosa: { owner, page } }) => {
  for (const total of ['250 ml', '500 ml']) {
    await press(page, 'Add a glass of water');
    await expect(shown(page, 'water')).toContainText(`· ${total}`);
  }
  await expect.poll(async () => (await owner.get('/water-logs')).body).toHaveLength(2);
  await press(page, 'Take back a glass of water');
  await expect(shown(page, 'water')).toContainText('1 glass · 250 ml');
  await expect.poll(async () => (await owner.get('/water-logs')).body).toHaveLength(1);
});

test('a member photographs a meal for an owner whose trial has ended, and sees no paywall', async ({
  world,
  person,
  open,
}) => {
  const owner = await person('Rosa', { purposes: ['healthData', 'mealPhotos'] });
  const carer = await person('Carl', { purposes: [] });
  await owner.addMember(carer, ['viewMeals', 'logCare']);
  await world.server.gate.write('server', owner.id, (store) =>
    putRecord(store, 'subscription', SUBSCRIPTION_ID, { trialEndsAt: world.now() - DAY }),
  );
  const page = await open(carer);
  await page.goto(`${world.server.address}/app/teams/${owner.id}/meals`);
  await photograph(page, fixture('pizza.jpg'));
  await expect(shown(page, 'analysis-notice')).toContainText('not turned on for this person');
  await expect(page.getByText(/subscription|plans/i)).toHaveCount(0);
  expect(await mealsOf(owner)).toMatchObject([{ loggedBy: carer.id, reason: 'locked' }]);
});
