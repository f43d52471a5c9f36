import { expect, fill, press, sees, test } from '../support';

const at = (time: string) => Date.parse(`2027-03-01T${time}-05:00`);

test('acceptance 3: a dose for 08:00 can be taken at 07:35, and the supply goes from 10 to 9', async ({
  world,
  person,
  open,
}) => {
  const rose = await person('Rose');
  const page = await open(rose);
  await press(page, /Add medicine/);
  await fill(page, 'Name', 'Lisinopril');
  await fill(page, 'Strength', '10 mg');
  await page.getByRole('radio', { name: 'Every day' }).click();
  await page.getByLabel('Time 1', { exact: true }).fill('08:00');
  await fill(page, 'May be taken early by (minutes)', '30');
  await fill(page, 'How many you have (optional)', '10');
  await press(page, 'Save');
  await expect.poll(async () => JSON.stringify((await rose.get('/medications')).body)).toContain('Lisinopril');

  await page.goto(`${world.server.address}/app/meds`);
  const take = page.getByRole('button', { name: 'Mark taken: Lisinopril', exact: true }).last();
  await expect(take).toBeDisabled();

  await world.advanceTo(at('07:35'));
  await page.clock.setSystemTime(world.now());
  await page.reload();
  await take.click();
  await sees(page, /Taken 7:3\d\sAM/);
  await page.getByText('All medicines', { exact: true }).click();
  await sees(page, '9 tablets left');
  await expect.poll(async () => JSON.stringify((await rose.get('/dose-events')).body)).toContain('"action":"taken"');
});

test('acceptance 4: a dose not acted on by 09:01 is missed, and a member who receives alerts is told', async ({
  world,
  person,
  open,
}) => {
  const [rose, dana] = [await person('Rose'), await person('Dana')];
  await rose.addMember(dana, ['viewMeds', 'receiveAlerts']);
  await rose.post('/medications', {
    name: 'Lisinopril',
    dose: '10 mg',
    unit: 'tablet',
    quantity: 1,
    frequency: { type: 'daily' },
    times: ['08:00'],
    earlyWindowMin: 30,
    startDate: '2027-03-01',
    supply: 10,
    refillAt: 2,
    addedAt: world.now(),
  });
  await world.advanceTo(at('08:55'));
  const member = await open(dana);
  const pushed = await dana.listen();

  await world.advanceTo(at('09:01'));
  await expect.poll(() => pushed.map(({ type }) => type)).toContain('doseMissed');
  await member.goto(`${world.server.address}/app/alerts`);
  await sees(member, /Lisinopril/);
  await sees(await open(rose), 'Missed · not recorded');
});
