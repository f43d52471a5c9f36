import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sampleSchema } from '../samples';
import { recordEntrySchema } from '../timeline';
import { MAX_FILE_BYTES, MAX_ROWS } from './limits';
import {
  bundle,
  contentsOf,
  dexcomFile,
  dexcomRow,
  ecgFile,
  eventsFile,
  libreFile,
  libreRow,
  nightsFile,
  omronFile,
  outcomeOf,
  ringFile,
} from './testing/fixtures';

const TABLES = {
  Dexcom: dexcomFile([dexcomRow('2024-03-16T02:21:46', 120), dexcomRow('2024-03-16T02:26:46', 'Low')]),
  'FreeStyle Libre': libreFile([libreRow('20-03-2021 17:38', 5.5), libreRow('20-03-2021 17:53', 6.1)], 'mmol/L'),
  Omron: omronFile(['Jan 6 2025,08:46,117,76,50,-', 'Jan 5 2025,08:40,121,79,55,-']),
  O2Ring: ringFile(['22:20:56 Mar 06 2025,92,78,0', '22:21:00 Mar 06 2025,93,80,2']),
  'Apple Watch': ecgFile(),
};
const RECORD = bundle({ resourceType: 'Condition', id: 'c', code: { text: 'Asthma' }, onsetDateTime: '2015-03-04' });

const RESAVES = {
  'semicolons and decimal commas': (text) => text.replaceAll(',', ';').replace(/(\d)\.(\d)/g, '$1,$2'),
  'tabs in UTF-16': (text) => Buffer.from(`\uFEFF${text.replaceAll(',', '\t')}`, 'utf16le'),
  'a Windows code page and line ends': (text) => Buffer.from(text.replaceAll('\n', '\r\n'), 'latin1'),
  'a title and empty rows': (text) => `My readings\n\n${text},,,\n\n`,
  'no last line end': (text) => text.trimEnd(),
};

describe.each(Object.entries(TABLES))('a %s export', (source, text) => {
  it('is recognised by content, and keeps no name or birth date', () => {
    const contents = contentsOf(text, { name: 'unrelated.txt' });
    expect(contents.source).toBe(source);
    expect(JSON.stringify(contents)).not.toMatch(/Wilhelmina|Feb 1944/);
  });

  it.each(Object.entries(RESAVES))('reads the same with %s', (_, resave) => {
    expect(contentsOf(resave(text))).toEqual(contentsOf(text));
  });
});

describe('readImport', () => {
  it('previews counts and local dates', () => {
    expect(contentsOf(TABLES.Omron, { zone: 'Pacific/Auckland' }).preview).toEqual({
      counts: { bp: 2, hr: 2 },
      from: '2025-01-05',
      to: '2025-01-06',
    });
  });

  it('reads a long table whole, and the same when it is pasted twice', () => {
    const stamps = Array.from({ length: 5000 }, (_, step) => new Date(Date.UTC(2024, 0, 1, 0, step)).toISOString());
    const text = dexcomFile(stamps.map((stamp) => dexcomRow(`"${stamp}"`, 100)));
    expect(contentsOf(text + text).samples.map(({ at }) => new Date(at).toISOString())).toEqual(stamps);
  });

  it.each([
    ['an empty file', ' \n', 'empty'],
    ['another table', 'Date,Amount\n2024-01-01,12\n', 'unrecognised'],
    ['a workbook', 'PK\x03\x04xl', 'unrecognised'],
    ['other JSON', '{"name":"x"}', 'unrecognised'],
    ['a header alone', dexcomFile([]), 'noReadings'],
    ['a row cut inside its value', TABLES.Omron.slice(0, -4), 'cutOff'],
    ['a row cut inside its quotes', `${TABLES.O2Ring}"22:21`, 'cutOff'],
    ['a row that never ends', TABLES.O2Ring + '"'.repeat(2 ** 20), 'badValue'],
    ['unfinished JSON', RECORD.slice(0, -9), 'cutOff'],
    ['too many bytes', new Uint8Array(MAX_FILE_BYTES + 1), 'tooLarge'],
    ['too many rows', TABLES.O2Ring + '\n'.repeat(MAX_ROWS), 'tooLarge'],
  ])('refuses %s', (_, content, code) => {
    expect(outcomeOf(content)).toMatchObject({ status: 'refused', code });
  });

  it('never crashes on a damaged file, and reads only what can be stored', () => {
    const files = [...Object.values(TABLES), RECORD, nightsFile(), eventsFile()].map((file) => Buffer.from(file));
    const junk = fc.oneof(
      fc.uint8Array({ maxLength: 4 }),
      fc.constantFrom(...'",;\n-.:09 ', '1e9', '-1', 'null', '[]').map((text) => Buffer.from(text)),
    );
    const edit = fc.record({ place: fc.nat(900), bytes: junk, overwrites: fc.boolean() });
    fc.assert(
      fc.property(fc.constantFrom(...files), fc.array(edit, { minLength: 1, maxLength: 3 }), (file, edits) => {
        const damaged = edits.reduce((whole, { place, bytes, overwrites }) => {
          const at = place % whole.length;
          return Buffer.concat([whole.subarray(0, at), bytes, whole.subarray(at + (overwrites ? bytes.length : 0))]);
        }, file);
        const outcome = outcomeOf(damaged, { zone: 'Europe/London' });
        if (outcome.status !== 'read') return void expect(outcome.message).not.toBe('');
        sampleSchema.array().parse(outcome.samples);
        recordEntrySchema.array().parse(outcome.entries);
      }),
      { numRuns: 1000 },
    );
  }, 60_000);
});
