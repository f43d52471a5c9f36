import Papa from 'papaparse';
import { GRAVITY, strengthOf, type Reading } from './gate';

const COLUMNS = ['t', 'x', 'y', 'z'];
const SLOWEST_RATE = 10;
const FASTEST_RATE = 1000;

/** A unit may follow a column's name, as in `x (m/s²)`. */
const nameOf = (heading: string): string =>
  heading
    .replace(/[([].*/, '')
    .trim()
    .toLowerCase();

const median = (values: number[]): number => values.sort((a, b) => a - b)[values.length >> 1]!;

function readNumber(cell: string | undefined, column: string, line: number): number {
  const text = cell?.trim() ?? '';
  // No reading reaches the thousands, so a comma can only be a decimal mark.
  const value = text === '' ? NaN : Number(text.replace(',', '.').replace('−', '-'));
  if (!Number.isFinite(value)) throw new Error(`Line ${line}: ${column} is "${text}", which is not a number.`);
  return value;
}

/** A recording in other units would pass quietly with no fall found, so it is refused. */
function checkUnits(readings: readonly Reading[]): void {
  const usualStrength = median(readings.map(strengthOf));
  if (usualStrength < GRAVITY / 2 || usualStrength > GRAVITY * 3) {
    throw new Error(`Acceleration is typically ${usualStrength.toFixed(2)}. Give it in m/s² with gravity, about 9.8.`);
  }
  const usualStep = median(readings.slice(1).map(([t], index) => t - readings[index]![0]));
  if (usualStep > 1 / SLOWEST_RATE + 1e-6 || usualStep < 1 / FASTEST_RATE - 1e-6) {
    throw new Error(
      `Readings are typically ${Number(usualStep.toPrecision(3))} apart. Give t in seconds, with ${SLOWEST_RATE} to ${FASTEST_RATE} readings a second.`,
    );
  }
}

/** Reads a `t,x,y,z` table, timed from its first reading. Throws an error that names what is wrong with it. */
export function readRecording(text: string): Reading[] {
  const lines = text.split(/\r\n|\r|\n/);
  const cellsOf = (line: string): string[] => line.replaceAll('"', '').split(/[,;\t|]/);
  const headerLine = lines.findIndex((line) => COLUMNS.every((column) => cellsOf(line).map(nameOf).includes(column)));
  if (headerLine < 0) throw new Error('No header row names the columns t, x, y and z.');

  const { delimiter } = Papa.parse(lines[headerLine]!).meta;
  const [header = [], ...rows] = Papa.parse<string[]>(lines.slice(headerLine).join('\n'), { delimiter }).data;
  const places = COLUMNS.map((column) => header.map(nameOf).indexOf(column));
  const readings = rows.flatMap((cells, index): Reading[] => {
    const line = headerLine + index + 2;
    if (cells.every((cell) => cell.trim() === '')) return [];
    if (cells.slice(header.length).some((cell) => cell.trim() !== '')) {
      throw new Error(`Line ${line} has ${cells.length} values, but the header has ${header.length}.`);
    }
    return [COLUMNS.map((column, place) => readNumber(cells[places[place]!], column, line)) as Reading];
  });
  if (readings.length < 2) throw new Error('The recording needs at least two readings.');

  readings.sort(([a], [b]) => a - b);
  checkUnits(readings);
  const start = readings[0]![0];
  return readings.map(([t, x, y, z]) => [t - start, x, y, z]);
}
