/** One marketed product, whichever file it came from. */
export interface Product {
  /** The name on the box, which may be just the generic name. */
  tradeName: string;
  generic: string;
  labelId: string;
  extendedRelease: boolean;
  overTheCounter: boolean;
}

/** A row's cells, by column name. */
export type Row<Column extends string> = Record<Column, string>;

/** The layout of an official download. */
export interface Format<Column extends string> {
  delimiter: string;
  encoding: BufferEncoding;
  columns: readonly Column[];
  id: { column: Column; pattern: RegExp };
  toProducts(rows: Row<Column>[]): Product[];
}
