import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { DATE_ORDERS, MAX_FILE_BYTES, readImport } from '@hct/domain/files';
import { toSampleJson } from '@hct/domain/samples';
import { zoneNameSchema } from '@hct/domain/time';

const USAGE = `Usage: inspect -- file FILE --zone ZONE [--date-order ${DATE_ORDERS.join('|')}]`;

/** Each sample or record entry that importing the file would store. */
export default async function* inspectFile(args: string[]): AsyncGenerator<object> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { zone: { type: 'string' }, 'date-order': { type: 'string' } },
  });
  const { zone, 'date-order': answer } = values;
  const [path, ...others] = positionals;
  if (!path || others.length > 0) throw new Error(`Give one file. ${USAGE}`);
  if (!zone) throw new Error(`--zone is missing. ${USAGE}`);
  if (!zoneNameSchema.safeParse(zone).success)
    throw new Error(`Unknown time zone "${zone}". Use one like Europe/Paris.`);
  const dateOrder = DATE_ORDERS.find((order) => order === answer?.toUpperCase());
  if (answer && !dateOrder) throw new Error(`Unknown date order "${answer}". ${USAGE}`);

  // One byte past the limit is enough to refuse a file.
  const content = await buffer(createReadStream(path, { end: MAX_FILE_BYTES }));
  const outcome = readImport({ content, name: basename(path), zone, dateOrder });
  if (outcome.status === 'question') throw new Error(`${outcome.message} Say which with --date-order.`);
  if (outcome.status === 'refused') throw new Error(outcome.message);
  for (const sample of outcome.samples) yield toSampleJson(sample);
  for (const { raw, ...entry } of outcome.entries) yield entry;
}
