import { parse } from 'csv-parse/sync';
import { fdaFormat } from './fda';
import type { Format, Product, Row } from './product';
import { rxTermsFormat } from './rxterms';

const formats: Format<string>[] = [rxTermsFormat, fdaFormat];

// Neither download quotes its fields.
const layout = {
  bom: true,
  quote: false,
  skip_empty_lines: true,
  skip_records_with_empty_values: true,
  record_delimiter: ['\r\n', '\n', '\r'],
} satisfies Parameters<typeof parse>[1];

const tidy = (cell: string): string => cell.replace(/["\p{Cc}®™]/gu, '').trim();
const columnNames = (header: string[]): string[] => header.map((cell) => tidy(cell).toUpperCase());

/** The medicines in an RxTerms or FDA download, told apart by the header. */
export function readProducts(file: Buffer): Product[] {
  const format = formats.find(({ delimiter, columns }) => {
    const [header = []]: string[][] = parse(file, { ...layout, delimiter, to: 1 });
    return columns.every((column) => columnNames(header).includes(column));
  });
  if (!format) {
    throw new Error(
      'The first line is not the header of RxTerms (pipe-separated) or of FDA product.txt (tab-separated). Use the file as unzipped.',
    );
  }
  const { delimiter, encoding, columns, id } = format;
  const rows: Row<string>[] = parse(file, {
    ...layout,
    delimiter,
    encoding,
    columns: columnNames,
    on_record: (record: Row<string>, { lines }) => {
      const row = Object.fromEntries(columns.map((column) => [column, tidy(record[column] ?? '')]));
      if (!id.pattern.test(row[id.column] ?? '')) {
        throw new Error(`Line ${lines}: "${row[id.column]}" is not a valid ${id.column}.`);
      }
      return row;
    },
  });
  const products = format.toProducts(rows);
  if (products.length === 0) {
    throw new Error('The file lists no medicines.');
  }
  return products;
}
