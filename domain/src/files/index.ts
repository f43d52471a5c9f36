export { CPAP_EVENT } from './devices/resmed';
export { readFhir, type FhirRecord } from './fhir/entries';
export { MAX_FILE_BYTES, MAX_FILE_MB } from './limits';
export type { ImportPreview } from './preview';
export { DATE_ORDERS, FileRefusal, type DateOrder, type DateQuestion, type FileProblem } from './problems';
export * from './readImport';
