import type { Page } from '@playwright/test';
import { expect, press, sees, test } from '../support';

async function holdSos(page: Page) {
  await page.getByRole('button', { name: 'SOS', exact: true }).first().hover();
  await page.mouse.down();
  await sees(page, 'Sending SOS in');
  await page.mouse.up();
}

test('acceptance 5: an SOS reaches only the emergency contact, with coordinates', async ({ person, open }) => {
  const [ada, ben] = [await person('Ada', { mode: 'care' }), await person('Ben')];
  const viewer = await person('Cal');
  await ada.addMember(viewer, ['viewMeds']);
  await ada.consent('location');
  await ada.addMember(ben, [], true);
  const [owner, contact] = await Promise.all([open(ada), open(ben)]);
  await owner.context().grantPermissions(['geolocation']);
  await owner.context().setGeolocation({ latitude: 40.7128, longitude: -74.006, accuracy: 12 });
  await holdSos(owner);
  await sees(owner, 'SOS sent');
  await sees(contact, /40\.71280, -74\.00600/);
  await press(contact, 'Acknowledge');
  await expect(owner.getByTestId('sos-progress')).toContainText('Ben has answered');
  expect((await viewer.get('/alerts')).body).toEqual([]);
});

test('acceptance 6: an SOS cancelled in the countdown alerts nobody', async ({ person, open }) => {
  const [ada, ben] = [await person('Ada'), await person('Ben')];
  await ada.addMember(ben, [], true);
  const owner = await open(ada);
  await holdSos(owner);
  await press(owner, 'Cancel SOS');
  await expect.poll(async () => (await ada.get('/alerts')).body).toMatchObject([{ state: 'cancelled' }]);
  expect((await ben.get('/alerts')).body).toEqual([]);
});
