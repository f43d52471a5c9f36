import { readMoments } from '../csv/moments';
import { cell, columnsMatching, findColumn, refuseIfCutOff, type CsvFormat } from '../csv/table';
import { isBlank, readQuantity, type Quantity } from '../csv/values';
import { GLUCOSE_TITLE, glucoseReader } from './glucose';

const RECORD_TYPE: Quantity = { name: 'a record type', min: 0, max: 99 };
const HISTORIC_RECORD = 0;
const USUAL_HISTORIC_COLUMN = 4;

export const libre: CsvFormat = {
  source: 'FreeStyle Libre',
  recognise(header) {
    const units = columnsMatching(header, GLUCOSE_TITLE);
    const historic =
      units.find((column) => /histor|verlauf|storico/.test(header[column]!)) ??
      (units[0] === USUAL_HISTORIC_COLUMN && units[1] === USUAL_HISTORIC_COLUMN + 1 ? units[0] : undefined);
    if (historic === undefined) return undefined;
    const type = findColumn(header, /^(record.?type|aufzeichnungstyp|gegevenstype|tipo de registro)/, historic - 1);
    const time = findColumn(header, /time.?stamp|zeitstempel|tijdstempel|sello de tiempo/, historic - 2);
    if (type < 0 || time < 0) return undefined;

    return (table, context) => {
      refuseIfCutOff(table);
      // A note can run over several lines, which have neither a time nor a type.
      const records = table.rows.filter((row) => cell(row, type) || cell(row, historic));
      const rows = records.filter(
        (row) => readQuantity(row, type, RECORD_TYPE) === HISTORIC_RECORD && !isBlank(cell(row, historic)),
      );
      const moments = readMoments(rows, { text: (row) => cell(row, time) }, context);
      const read = glucoseReader(header, historic);
      return rows.map((row, index) => read(row, moments[index]!));
    };
  },
};
