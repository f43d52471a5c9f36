import { expect, test, type Page } from '@playwright/test';
import { codeSentTo, newEmail, PASSWORD, signUp } from '../../server/src/accounts/testing';
import { World } from '../../server/src/testing/world';

let world: World;
test.beforeAll(async () => void (world = await World.start({ start: Date.now(), ticking: true })));
test.afterAll(() => world.close());

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).last().click();
const fill = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).last().fill(text);
const sees = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

async function typeCode(page: Page, address: string) {
  await sees(page, `We sent a code to ${address}`);
  await fill(page, '6-digit code', codeSentTo(world, address)!);
}

async function fillSignUp(page: Page, email: string, password = PASSWORD) {
  await page.goto(world.server.address);
  await press(page, 'Create account');
  await fill(page, 'Your name', 'Rose Hart');
  await fill(page, 'Email', email);
  await fill(page, 'Password', password);
}

async function affirmAndCreate(page: Page) {
  await page.getByRole('switch', { name: 'I am 18 or over' }).click();
  await press(page, 'Create account');
}

async function openSettings(page: Page) {
  await press(page, /^Care/);
  await press(page, 'Menu');
  await press(page, /^Settings/);
}

async function signOut(page: Page) {
  await press(page, 'Sign out');
  await sees(page, 'Sign out?');
  await press(page, 'Sign out');
}

test('signs up as an adult, confirms the email, signs out and signs in again', async ({ page }) => {
  const email = newEmail();
  await fillSignUp(page, ` ${email.toUpperCase()} `);
  await press(page, 'Create account');
  await sees(page, 'Confirm that you are 18 or over');
  await affirmAndCreate(page);
  await openSettings(page);

  await press(page, 'Confirm your email');
  await press(page, 'Send code');
  await typeCode(page, email);
  await press(page, 'Confirm');
  await sees(page, 'Signed-in devices');
  await expect(page.getByRole('button', { name: 'Confirm your email' })).toBeHidden();

  await signOut(page);
  await press(page, 'Sign in');
  await fill(page, 'Email', email);
  await fill(page, 'Password', 'not this one');
  await page.keyboard.press('Enter');
  await sees(page, 'The email or password is not right.');
  await fill(page, 'Password', PASSWORD);
  await press(page, 'Sign in');
  await expect(page.getByRole('button', { name: 'Menu' })).toBeVisible();
});

test('joins by phone, after being told that the country is missing', async ({ page }) => {
  await page.goto(world.server.address);
  await press(page, 'Continue with phone');
  await fill(page, 'Mobile number', '07700 900123');
  await press(page, 'Send code');
  await sees(page, 'Add the country code');
  await fill(page, 'Mobile number', '+44 (0)7700 900123');
  await press(page, 'Send code');
  await typeCode(page, '+447700900123');
  await press(page, 'Continue');
  await fill(page, 'Your name', 'Rose Hart');
  await affirmAndCreate(page);
  await openSettings(page);
  await sees(page, '+447700900123');
});

test('resets a forgotten password on the device where the account was made', async ({ page }) => {
  const email = newEmail();
  await fillSignUp(page, email);
  await affirmAndCreate(page);
  await openSettings(page);
  await signOut(page);
  await press(page, 'Sign in');
  await press(page, 'Forgot your password?');
  await fill(page, 'Email', email);
  await press(page, 'Send code');
  await typeCode(page, email);
  await fill(page, 'New password', 'seven green bottles');
  await press(page, 'Save and sign in');
  await expect(page.getByRole('button', { name: 'Menu' })).toBeVisible();
});

test('the real owner of an address that someone else typed gets an account of their own', async ({ page }) => {
  const email = newEmail();
  await signUp(world, email, { name: 'Someone Else' });
  await fillSignUp(page, email, 'seven green bottles');
  await affirmAndCreate(page);
  await press(page, 'I never made that account');
  await typeCode(page, email);
  await press(page, 'Create account');
  await openSettings(page);
  await sees(page, 'Rose Hart');
});

test('adding a number asks for the password again, and another device can be signed out', async ({ page }) => {
  const email = newEmail();
  await fillSignUp(page, email);
  await affirmAndCreate(page);
  await openSettings(page);
  const tablet = (await signUp(world, email, { deviceName: 'iPad' })).body;
  await world.advance(6 * 60_000);

  await press(page, /^Mobile number/);
  await fill(page, 'Mobile number', '+1 (415) 555-0199');
  await press(page, 'Send code');
  await sees(page, 'Confirm it’s you');
  await fill(page, 'Password', PASSWORD);
  await press(page, 'Continue');
  await typeCode(page, '+14155550199');
  await press(page, 'Confirm');

  await press(page, 'Signed-in devices');
  await sees(page, 'iPad');
  await press(page, 'Sign out iPad');
  await sees(page, 'Sign out iPad?');
  await press(page, 'Sign out');
  await expect(page.getByText('iPad')).toHaveCount(0);
  expect((await world.request('GET', '/account', undefined, tablet.accessToken)).status).toBe(401);
});

test('signing up offline says so and keeps what was typed', async ({ page, context }) => {
  await fillSignUp(page, newEmail());
  await context.setOffline(true);
  await affirmAndCreate(page);
  await sees(page, 'No connection');
  await context.setOffline(false);
  await press(page, 'Create account');
  await expect(page.getByRole('button', { name: /^Care/ })).toBeVisible();
});
