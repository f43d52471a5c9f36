import { range, sum } from 'lodash-es';
import { HOUR, MINUTE, SECOND } from '../../time';
import { fullYear, wallDay } from '../clock';
import { MAX_ROWS } from '../limits';
import { cutOff, FileRefusal } from '../problems';

export type Signal = {
  label: string;
  perRecord: number;
  /** Every value in the signal's own unit, with undefined for "no data". */
  values(): (number | undefined)[];
  /** Each record's bytes as text, for annotations. */
  texts(): string[];
};
/** A European Data Format file. `startWall` is the machine's clock, written as if it were UTC. */
export type Edf = { startWall: number; recordSeconds: number; signals: Signal[] };

const BLOCK = 256;
const NO_DATA = -1;
// The header lists one field for all signals, then the next: [bytes before it, its width] for each signal.
const SIGNAL_FIELDS = {
  label: [0, 16],
  physicalMin: [104, 8],
  physicalMax: [112, 8],
  digitalMin: [120, 8],
  digitalMax: [128, 8],
  perRecord: [216, 8],
} as const;

const ascii = (bytes: Uint8Array, from: number, length: number): string =>
  Array.from(bytes.subarray(from, from + length), (byte) => String.fromCharCode(byte)).join('');

const damaged = (field: string): FileRefusal =>
  new FileRefusal('badValue', `The EDF header is damaged: its ${field} cannot be read. Copy the file again.`);

export const isEdf = (bytes: Uint8Array): boolean => ascii(bytes, 0, 8) === '0       ';

function readStart(bytes: Uint8Array): number {
  const parts = /^(\d\d)\.(\d\d)\.(\d\d)([01]\d|2[0-3])\.([0-5]\d)\.([0-5]\d)$/.exec(ascii(bytes, 168, 16)) ?? [];
  const [, day = 0, month = 0, year = 0, hour = 0, minute = 0, second = 0] = parts.map(Number);
  const midnight = wallDay(fullYear(year), month, day);
  if (midnight === undefined) throw damaged('start');
  return midnight + hour * HOUR + minute * MINUTE + second * SECOND;
}

export function readEdf(bytes: Uint8Array): Edf {
  if (bytes.length < BLOCK) throw cutOff('its header is incomplete');
  const count = Number(ascii(bytes, 252, 4));
  if (!Number.isInteger(count) || count < 1) throw damaged('number of signals');
  const dataStart = BLOCK * (count + 1);
  if (bytes.length < dataStart) throw cutOff('its header is incomplete');

  const field = (signal: number, name: keyof typeof SIGNAL_FIELDS): string => {
    const [before, width] = SIGNAL_FIELDS[name];
    return ascii(bytes, BLOCK + before * count + signal * width, width).trim();
  };
  const sizes = range(count).map((signal) => Number(field(signal, 'perRecord')));
  if (!sizes.every((size) => Number.isInteger(size) && size > 0)) throw damaged('record size');
  const recordBytes = 2 * sum(sizes);
  const present = Math.floor((bytes.length - dataStart) / recordBytes);
  // A machine that is still recording leaves the number of records at -1.
  const declared = Number(ascii(bytes, 236, 8));
  const records = declared === -1 ? present : declared;
  const recordSeconds = Number(ascii(bytes, 244, 8));
  if (!Number.isInteger(records) || records < 0) throw damaged('number of records');
  if (!(recordSeconds >= 0 && recordSeconds <= 86_400)) throw damaged('record length');
  if (records > present) throw cutOff(`it holds ${present} of its ${records} records`);

  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let nextStart = dataStart;
  const signals = sizes.map((perRecord, signal): Signal => {
    const start = nextStart;
    nextStart += 2 * perRecord;
    const recordStarts = (): number[] => {
      if (records * perRecord > MAX_ROWS) throw new FileRefusal('tooLarge', `A signal has over ${MAX_ROWS} values.`);
      return range(records).map((record) => start + record * recordBytes);
    };
    const values = (): (number | undefined)[] => {
      const [low, high] = [Number(field(signal, 'digitalMin')), Number(field(signal, 'digitalMax'))];
      const base = Number(field(signal, 'physicalMin'));
      const gain = (Number(field(signal, 'physicalMax')) - base) / (high - low);
      if (!Number.isFinite(gain)) throw damaged('scale');
      return recordStarts()
        .flatMap((from) => range(perRecord).map((index) => view.getInt16(from + 2 * index, true)))
        .map((raw) => (raw === NO_DATA || raw < low || raw > high ? undefined : base + (raw - low) * gain));
    };
    const texts = (): string[] => recordStarts().map((from) => ascii(bytes, from, 2 * perRecord));
    return { label: field(signal, 'label'), perRecord, values, texts };
  });
  return { startWall: readStart(bytes), recordSeconds, signals };
}
