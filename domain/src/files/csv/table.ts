import Papa from 'papaparse';
import { MAX_ROWS } from '../limits';
import { badValue, cutOff, FileRefusal } from '../problems';
import type { DeviceReadings, DeviceSource, FileContext, Reading } from '../reader';

export type Row = { number: number; cells: string[] };
export type Table = { preamble: Row[]; header: string[]; rows: Row[]; endsMidLine: boolean };

/** A device's export. `recognise` gets a row in lower case and, if it is that export's header, gives its reader. */
export type CsvFormat = {
  source: DeviceSource;
  recognise(header: string[]): ((table: Table, context: FileContext) => Reading[]) | undefined;
};

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH = { rows: 50, characters: 20_000 };
const CHUNK_CHARACTERS = 2 ** 17;

/** A space after the separator leaves a cell its quotes. */
export function cell({ cells }: Row, column: number): string {
  const text = cells[column]?.trim() ?? '';
  return text.length > 1 && text.startsWith('"') && text.endsWith('"') ? text.slice(1, -1).trim() : text;
}

/** The column with this name or, in a language that we do not know, the one in its usual place. */
export function findColumn(header: string[], name: RegExp, usualPlace = -1): number {
  const column = header.findIndex((title) => name.test(title));
  return column < 0 ? usualPlace : column;
}

export const columnsMatching = (header: string[], name: RegExp): number[] =>
  header.flatMap((title, column) => (name.test(title) ? [column] : []));

function splitRows(text: string, delimiter: string): Row[] {
  const rows: Row[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // In chunks, so that too many rows are refused before they fill the memory.
    chunkSize: CHUNK_CHARACTERS,
    chunk: ({ data, errors }: Papa.ParseResult<string[]>) => {
      if (data.length === 0) {
        throw new FileRefusal('badValue', `Row ${number + 1} does not end: it may have an unclosed quote.`);
      }
      const fault = errors.find(({ row = 0 }) => row < data.length);
      if (fault?.code === 'MissingQuotes') throw cutOff('it ends inside a quoted value');
      if (fault) throw badValue(number + (fault.row ?? 0) + 1, '"', 'a separator');
      for (const cells of data) {
        number++;
        if (cells.some((value) => value.trim())) rows.push({ number, cells });
      }
      if (number > MAX_ROWS)
        throw new FileRefusal('tooLarge', `The file has over ${MAX_ROWS} rows. Export fewer days.`);
    },
    complete: () => {},
  });
  return rows;
}

function splitTable(text: string, delimiter: string, headerNumber: number, header: string[]): Table {
  const all = splitRows(text, delimiter);
  const title = all.find(({ number }) => number === headerNumber)?.cells ?? [];
  // Exports pasted one below another repeat their header.
  const isHeader = ({ cells }: Row): boolean => cells[1] === title[1] && cells[2] === title[2];
  return {
    preamble: all.filter(({ number }) => number < headerNumber),
    header,
    rows: all.filter((row) => row.number > headerNumber && !isHeader(row)),
    endsMidLine: !text.endsWith('\n'),
  };
}

/** Rows may be ragged, so a cut shows only as an unfinished last line that is shorter than all the others. */
export function refuseIfCutOff({ header, rows, endsMidLine }: Table): void {
  const last = rows.at(-1);
  if (!last || !endsMidLine) return;
  const isLonger = (row: Row): boolean => row === last || row.cells.length > last.cells.length;
  if (last.cells.length < header.length && rows.every(isLonger)) throw cutOff(`row ${last.number} is incomplete`);
}

/** Finds a known header by content, under whatever title rows and with whichever separator, and reads its table. */
export function readCsv(content: string, formats: CsvFormat[], context: FileContext): DeviceReadings | undefined {
  const text = content.normalize('NFKC').replace(/\r\n?/g, '\n');
  const opening = text.slice(0, HEADER_SEARCH.characters);
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(opening, { delimiter, newline: '\n', preview: HEADER_SEARCH.rows });
    for (const [index, cells] of data.entries()) {
      const header = cells.map((_, column) => cell({ number: index + 1, cells }, column).toLowerCase());
      for (const { source, recognise } of formats) {
        const read = recognise(header);
        if (read) return { source, readings: read(splitTable(text, delimiter, index + 1, header), context) };
      }
    }
  }
  return undefined;
}
