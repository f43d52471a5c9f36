import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { Sample } from '../samples';
import type { RecordEntry } from '../timeline';
import { readCsv } from './csv/table';
import { appleEcg } from './devices/appleEcg';
import { dexcom } from './devices/dexcom';
import { isEdf } from './devices/edf';
import { libre } from './devices/libre';
import { o2ring } from './devices/o2ring';
import { omron } from './devices/omron';
import { readResMed } from './devices/resmed';
import { readFhir } from './fhir/entries';
import { MAX_FILE_BYTES, MAX_FILE_MB } from './limits';
import { previewEntries, previewSamples, type ImportPreview } from './preview';
import { AmbiguousDates, cutOff, FileRefusal, type DateQuestion, type FileProblem } from './problems';
import type { DeviceReadings, DeviceSource, FileContext } from './reader';

export type ImportFile = FileContext & { content: Uint8Array | string };

/** Samples and entries come oldest first, without repeats. */
export type ImportContents = {
  source: DeviceSource | 'FHIR';
  samples: Sample[];
  entries: RecordEntry[];
  preview: ImportPreview;
};

export type ImportOutcome =
  | ({ status: 'read' } & ImportContents)
  | ({ status: 'question'; message: string } & DateQuestion)
  | ({ status: 'refused' } & FileProblem);

const CSV_FORMATS = [libre, dexcom, omron, o2ring, appleEcg];

function fromDevice({ source, readings }: DeviceReadings): ImportContents {
  if (readings.length === 0) throw new FileRefusal('noReadings', `This ${source} file holds no readings.`);
  readings.sort(
    (a, b) => a.at - b.at || a.type.localeCompare(b.type) || (a.endAt ?? 0) - (b.endAt ?? 0) || a.value - b.value,
  );
  const samples = readings
    .filter(({ at, type, value, value2 }, index) => {
      const before = readings[index - 1];
      return !(before?.at === at && before.type === type && before.value === value && before.value2 === value2);
    })
    .map((reading) => Object.assign(reading, { source }));
  return { source, samples, entries: [], preview: previewSamples(samples) };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (!/[}\]]$/.test(text)) throw cutOff('its JSON is unfinished');
    const fault = (error as Error).message.replace(/\s+/g, ' ');
    throw new FileRefusal('badValue', `The file's JSON is damaged or cut off: ${fault}`);
  }
}

function fromFhir(text: string): ImportContents {
  const { entries, patientName } = readFhir(parseJson(text));
  if (entries.length === 0) {
    throw new FileRefusal('noReadings', 'This FHIR file holds no conditions, labs, medicines, visits or vaccinations.');
  }
  return { source: 'FHIR', samples: [], entries, preview: previewEntries(entries, patientName) };
}

function unrecognised(text: string): FileRefusal {
  const cause = text.startsWith('PK\x03\x04')
    ? 'This is a workbook or a zip archive. Unpack it, or save it as CSV.'
    : 'The file is not a Dexcom Clarity, LibreView, Omron, ResMed, O2Ring, Apple ECG or FHIR export: it has none of their headers.';
  return new FileRefusal('unrecognised', cause);
}

function readContents({ content, ...context }: ImportFile): ImportContents {
  if (content.length > MAX_FILE_BYTES) {
    throw new FileRefusal('tooLarge', `The file is larger than ${MAX_FILE_MB} MB. Export fewer days.`);
  }
  if (typeof content !== 'string' && isEdf(content)) return fromDevice(readResMed(content, context.zone));
  const text = typeof content === 'string' ? content : legacyHookDecode(content, 'utf-8');
  const trimmed = text.trim();
  if (!trimmed) throw new FileRefusal('empty', 'The file is empty.');
  if (/^(\[\s*)?\{/.test(trimmed)) return fromFhir(trimmed);
  const device = readCsv(text, CSV_FORMATS, context);
  if (!device) throw unrecognised(text);
  return fromDevice(device);
}

/** Reads a device's export or a FHIR file, recognised by its content. Needs a full `Intl`, so it runs on the server. */
export function readImport(file: ImportFile): ImportOutcome {
  try {
    return { status: 'read', ...readContents(file) };
  } catch (error) {
    if (error instanceof AmbiguousDates) return { status: 'question', message: error.message, ...error.question };
    if (error instanceof FileRefusal) {
      return { status: 'refused', code: error.code, message: error.message, ...error.place };
    }
    throw error;
  }
}
