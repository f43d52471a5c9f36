import { STAGE, toSampleJson } from '@hct/domain/samples';
import { HOUR } from '@hct/domain/time';
import { expect, press, sees, test } from '../support';

test('a night’s sleep reaches the briefing, once its owner agrees', async ({ world, person, open }) => {
  const rose = await person('Rose');
  const woke = world.now() - HOUR;
  const samples = [
    { type: 'sleepStage', value: STAGE.asleep, at: woke - 7 * HOUR, endAt: woke, source: 'Rose’s watch' },
    { type: 'restingHr', value: 61, at: woke - HOUR, source: 'Rose’s watch' },
  ] as const;
  await rose.post('/samples', { samples: samples.map(toSampleJson) });

  const page = await open(rose);
  await sees(page, 'Start your day with a briefing');
  await expect(page.getByTestId('briefing-card')).toHaveCount(0);
  await press(page, 'Turn on the briefing');
  await press(page, 'Yes');
  await sees(page, 'Read your briefing');

  await page.goto(`${world.server.address}/app/briefing`);
  await sees(page, /slept 7\sh/);
  await page.goto(`${world.server.address}/app/vitals`);
  await sees(page, /61\sbpm/);
  await page.goto(`${world.server.address}/app/devices`);
  await sees(page, 'Rose’s watch');
});
