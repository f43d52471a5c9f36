import { World, type PersonOptions, type TestPerson } from '@hct/server/testing/world';
import { hash } from '@node-rs/argon2';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

const PASSWORD = 'nine pills a day';

export const press = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true }).last().click();

export const fill = (page: Page, name: string, text: string): Promise<void> =>
  page.getByRole('textbox', { name, exact: true }).last().fill(text);

export const sees = (page: Page, text: string | RegExp): Promise<void> =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

type Fixtures = {
  /** The real server. Its clock runs from 06:00 on 1 March 2027 in New York. */
  world: World;
  person(name: string, options?: PersonOptions & { mode?: 'wellness' | 'care' }): Promise<TestPerson>;
  /** Signs the person in, in a browser context of their own whose clock starts at the server's. */
  open(person: TestPerson): Promise<Page>;
};

export const test = base.extend<Fixtures>({
  world: async ({ browserName: _ }, use) => {
    const world = await World.start({ ticking: true });
    await use(world);
    await world.close();
  },
  person: ({ world }, use) =>
    use(async (name, { mode = 'wellness', ...options } = {}) => {
      const person = await world.person(name, { password_hash: await hash(PASSWORD), ...options });
      await person.post('/preferences?id=mine', { mode });
      return person;
    }),
  open: async ({ world, browser }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async ({ email }) => {
      const context = await browser.newContext();
      contexts.push(context);
      await context.clock.install({ time: world.now() });
      const page = await context.newPage();
      await page.goto(world.server.address);
      await press(page, 'Sign in');
      await fill(page, 'Email', email);
      await fill(page, 'Password', PASSWORD);
      await press(page, 'Sign in');
      await page.getByRole('button', { name: /^(Settings|Menu)$/ }).waitFor();
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
