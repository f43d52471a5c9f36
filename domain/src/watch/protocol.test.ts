import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { HOUR } from '../time';
import {
  faceSchema,
  onServerClock,
  pairReplySchema,
  pairRequestSchema,
  reportSchema,
  reportsReplySchema,
  reportsRequestSchema,
} from './protocol';

const folder = new URL('../../../watch/fixtures/', import.meta.url);
const fixture = (name) => JSON.parse(readFileSync(new URL(name, folder), 'utf8'));
const schemas = {
  'pair-request': pairRequestSchema,
  'pair-reply': pairReplySchema,
  'reports-request': reportsRequestSchema,
  'reports-reply': reportsReplySchema,
  'report-': reportSchema,
  'face-': faceSchema,
};

test.each(readdirSync(folder).filter((name) => name.endsWith('.json')))('%s follows the protocol', (name) => {
  const [, schema] = Object.entries(schemas).find(([prefix]) => name.startsWith(prefix));
  expect(schema.safeParse(fixture(name)).error).toBeUndefined();
});

test('a code may be typed with the gap that the phone shows', () => {
  expect(pairRequestSchema.parse({ ...fixture('pair-request.json'), code: ' 4071 5528' }).code).toBe('40715528');
});

test('an SOS with a faulty location still counts', () => {
  const report = reportSchema.parse({ ...fixture('report-sos.json'), location: { lat: 400 } });
  expect(report).toMatchObject({ type: 'sos', location: undefined });
});

test('a watch whose clock is three hours fast still reports the true age of a fall and its fix', () => {
  const report = reportSchema.parse(fixture('report-fall.json'));
  const now = report.at - 3 * HOUR + 5000;
  expect(onServerClock(report, report.at + 5000, now)).toMatchObject({
    at: now - 5000,
    location: { at: now - 95_000 },
  });
});
