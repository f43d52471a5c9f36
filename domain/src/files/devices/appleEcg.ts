import { dropRightWhile, findLast } from 'lodash-es';
import type { ECG_CLASSES } from '../../samples';
import { SECOND } from '../../time';
import { readMoments } from '../csv/moments';
import { cell, type CsvFormat, type Row, type Table } from '../csv/table';
import { keyword, parseQuantity, type Quantity } from '../csv/values';
import { cutOff, FileRefusal } from '../problems';
import type { FileContext, Reading } from '../reader';

// A file saved in a Windows code page has lost its micro sign.
const MICROVOLTS = /^([μu\uFFFD]v|мкв)$/;
const HERTZ = / ?(hertz|hz|herc\w*|герц\S*|гц|ヘルツ|赫兹|赫茲|헤르츠)$/i;
const RATE: Quantity = { name: 'a sample rate in hertz', min: 100, max: 1000 };
const VOLTAGE: Quantity = { name: 'a voltage in µV', min: -100_000, max: 100_000 };

/** A recording lasts 30 seconds. A few are shorter, but those end on a whole line. */
const SECONDS = { least: 20, whole: 29, most: 180 };

const CLASS_WORDS: Record<(typeof ECG_CLASSES)[number], RegExp> = {
  sinusRhythm: /^(sinusrhythm(us)?|sinusritme|rythmesinusal|ritmosinusale?)$/,
  atrialFibrillation: /^(atrialfibrillation|vorhofflimmern|fibrillationauriculaire|fibrilaciónauricular)$/,
  inconclusiveLowHeartRate: /^(lowheartrate|heartrate(below|under)\d+)$/,
  inconclusiveHighHeartRate: /^(highheartrate|heartrate(above|over)\d+)$/,
  inconclusivePoorReading: /^poorrecording$/,
  inconclusiveOther: /^(inconclusive|uneindeutig)$/,
};

/** Apple leaves decimal commas unquoted, so a value may have been split in two. */
const valueFrom = (row: Row, column: number): string =>
  dropRightWhile(row.cells.map((_, index) => cell(row, index)).slice(column), (text) => text === '').join(',');

function classify(words: string): string {
  const known = Object.entries(CLASS_WORDS).find(([, pattern]) => pattern.test(keyword(words)));
  return known?.[0] ?? words.slice(0, 200);
}

function readEcg({ preamble, rows, endsMidLine }: Table, context: FileContext): Reading[] {
  // Labels are translated, so their rows are known by their values. The verdict follows the date.
  const dateRow = findLast(preamble, (row) => /\d:\d\d/.test(valueFrom(row, 1)));
  const rateRow = findLast(preamble, (row) => HERTZ.test(valueFrom(row, 1)));
  if (!dateRow || !rateRow) {
    throw new FileRefusal('badValue', `The ECG has no ${dateRow ? 'sample rate' : 'recorded date'}. Export it again.`);
  }
  const verdictRow = preamble[preamble.indexOf(dateRow) + 1];
  const rateHz = parseQuantity(rateRow, valueFrom(rateRow, 1).replace(HERTZ, ''), RATE);
  const seconds = rows.length / rateHz;
  if (seconds < (endsMidLine ? SECONDS.whole : SECONDS.least)) {
    throw cutOff(`the ECG has ${Math.floor(seconds)} of its 30 seconds`);
  }
  if (seconds > SECONDS.most) throw new FileRefusal('tooLarge', `The ECG is longer than ${SECONDS.most} seconds.`);

  const moment = readMoments([dateRow], { text: (row) => valueFrom(row, 1) }, context)[0]!;
  const ecg = {
    classification: classify(verdictRow ? valueFrom(verdictRow, 1) : ''),
    rateHz,
    microvolts: rows.map((row) => parseQuantity(row, valueFrom(row, 0), VOLTAGE)),
  };
  return [{ type: 'ecg', value: 0, ...moment, endAt: moment.at + Math.round(seconds * SECOND), ecg }];
}

export const appleEcg: CsvFormat = {
  source: 'Apple Watch',
  recognise: ([, unit = '', ...rest]) => (MICROVOLTS.test(unit) && !rest.some(Boolean) ? readEcg : undefined),
};
