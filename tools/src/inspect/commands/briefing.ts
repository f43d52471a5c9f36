import { parseArgs } from 'node:util';
import { englishText, flagsOf } from '@hct/domain/briefing';
import { buildZone, zoneNameSchema } from '@hct/domain/time';
import { morningsOf } from '../../briefing/mornings';
import { readSamples } from '../../briefing/readSamples';

const USAGE = 'Use: inspect -- briefing SAMPLES... --zone Europe/London';

export default async function* briefing(args: string[]): AsyncIterable<object> {
  const { values, positionals: files } = parseArgs({
    args,
    options: { zone: { type: 'string' } },
    allowPositionals: true,
  });
  if (files.length === 0) throw new Error(`No file of samples given. ${USAGE}`);
  if (values.zone === undefined) throw new Error(`No --zone given. ${USAGE}`);
  if (!zoneNameSchema.safeParse(values.zone).success) throw new Error(`Unknown time zone "${values.zone}". ${USAGE}`);
  const zone = buildZone(values.zone, 2000);

  // Every file is read first, so that a bad one leaves no half answer behind.
  const histories = [];
  for (const file of files) histories.push({ file, samples: await readSamples(file) });

  for (const { file, samples } of histories) {
    for (const { date, day, briefing: built } of morningsOf(samples, zone)) {
      yield {
        file,
        date,
        sleepMin: day?.sleep?.totalMin ?? null,
        steps: day?.steps?.count ?? null,
        flags: flagsOf(built?.facts ?? []),
        text: englishText(built),
        facts: built?.facts ?? [],
      };
    }
  }
}
