import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import briefing from '../inspect/commands/briefing';

const night = '{"type":"sleepStage","value":1,"at":"2027-03-02T04:00:00Z","endAt":"2027-03-02T11:00:00Z","source":"w"}';
const unworn = '{"type":"steps","value":0,"at":"2027-03-03T15:00:00Z","endAt":"2027-03-03T16:00:00Z","source":"w"}';

async function inspect(content: string | Buffer, zone = 'America/New_York') {
  const folder = await mkdtemp(join(tmpdir(), 'briefing-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'samples.jsonl'), content);
  const lines = [];
  for await (const line of briefing([join(folder, 'samples.jsonl'), '--zone', zone])) lines.push(line);
  return lines;
}

it.each([
  ['JSON Lines', `${night}\n${unworn}\n`],
  ['an array', `[${unworn}, ${night}]`],
  ['UTF-16 with blank lines', Buffer.from(`\ufeff${night}\r\n\r\n${unworn}`, 'utf16le')],
])('gives a line for each local date of %s', async (_, content) => {
  expect(await inspect(content)).toMatchObject([
    { date: '2027-03-01', sleepMin: null },
    { date: '2027-03-02', sleepMin: 420, flags: [], text: expect.stringContaining('between 23:00 and 06:00') },
    { date: '2027-03-03', sleepMin: null, steps: null },
  ]);
});

it('names the line and field of a bad sample, and an unknown zone', async () => {
  await expect(inspect(`${night}\n${unworn.replace('0,', '"n/a",')}`)).rejects.toThrow(
    /line 2: "value" must be a number/,
  );
  await expect(inspect(night, 'Mars/Base')).rejects.toThrow('Unknown time zone "Mars/Base"');
});
