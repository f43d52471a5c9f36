import { sortBy, uniqBy } from 'lodash-es';
import type { RecordEntry } from '../../timeline';
import { FileRefusal } from '../problems';
import {
  clinicalSchema,
  itemsIn,
  medicationSchema,
  parseResource,
  patientSchema,
  type Clinical,
  type Concept,
  type FhirItem,
  type FhirResource,
} from './resources';

/** `patientName` is for the owner to confirm whose record this is. It is not for keeping. */
export type FhirRecord = { entries: RecordEntry[]; patientName?: string };

type Text = string | null | undefined;
type Summary = { kind: RecordEntry['kind']; title: Text; date: Text; detail?: Text };
type Medications = Map<string, FhirResource>;

const NAMING_SYSTEMS = ['rxnorm', 'loinc.org', 'sid/cvx', 'snomed.info'];
const NEVER_HAPPENED = ['entered-in-error', 'refuted', 'not-done', 'not-taken'];

function nameOf(concept: Concept | null | undefined): Text {
  const named = concept?.coding?.filter(({ display }) => display) ?? [];
  const preferred = NAMING_SYSTEMS.flatMap((name) => named.filter(({ system }) => system?.includes(name)));
  return concept?.text || (preferred[0] ?? named[0])?.display || concept?.coding?.[0]?.code;
}

const codesOf = (concept: Concept | null | undefined): Text[] => concept?.coding?.map(({ code }) => code) ?? [];

/** References may be absolute, and may name a version. */
const typeAndId = (reference: string): string => reference.split('/_history')[0]!.split('/').slice(-2).join('/');

function medicineName(fields: Clinical, medications: Medications): Text {
  const reference = fields.medicationReference?.reference ?? '';
  const medication =
    fields.contained?.find(({ id }) => `#${id}` === reference) ?? medications.get(typeAndId(reference));
  return (
    nameOf(fields.medicationCodeableConcept) ||
    (medication && nameOf(parseResource(medicationSchema, medication).code)) ||
    fields.medicationReference?.display
  );
}

function resultOf({ valueQuantity, valueCodeableConcept, valueString, valueInteger }: Clinical): Text {
  if (valueQuantity?.value == null) return nameOf(valueCodeableConcept) ?? valueString ?? valueInteger?.toString();
  const { comparator, value, unit, code } = valueQuantity;
  return `${comparator ?? ''}${value} ${unit ?? code ?? ''}`.trim();
}

const effectiveDate = (fields: Clinical): Text =>
  fields.effectiveDateTime ?? fields.effectiveInstant ?? fields.effectivePeriod?.start ?? fields.effectivePeriod?.end;

const isLab = ({ category }: Clinical): boolean =>
  Boolean(category?.some((one) => [...codesOf(one), one.text].some((code) => code?.toLowerCase() === 'laboratory')));

const medicine = (fields: Clinical, medications: Medications): Summary => ({
  kind: 'medication',
  title: medicineName(fields, medications),
  date: fields.authoredOn ?? effectiveDate(fields) ?? fields.dateAsserted,
  detail: (fields.dosageInstruction ?? fields.dosage)?.flatMap(({ text }) => text || []).join('; '),
});

const SUMMARIES = new Map<string, (fields: Clinical, medications: Medications) => Summary | undefined>([
  [
    'Condition',
    ({ code, onsetDateTime, onsetPeriod, recordedDate }) => ({
      kind: 'condition',
      title: nameOf(code),
      date: onsetDateTime ?? onsetPeriod?.start ?? recordedDate,
    }),
  ],
  [
    'Observation',
    (fields) =>
      isLab(fields)
        ? {
            kind: 'lab',
            title: nameOf(fields.code),
            date: effectiveDate(fields) ?? fields.issued,
            detail: resultOf(fields),
          }
        : undefined,
  ],
  ['MedicationRequest', medicine],
  ['MedicationStatement', medicine],
  [
    'Encounter',
    (fields) => ({
      kind: 'encounter',
      title: nameOf(fields.type?.[0]) || fields.class?.display,
      date: fields.period?.start ?? fields.period?.end,
    }),
  ],
  [
    'Immunization',
    ({ vaccineCode, occurrenceDateTime }) => ({
      kind: 'immunization',
      title: nameOf(vaccineCode),
      date: occurrenceDateTime,
    }),
  ],
]);

/** The narrative and the references to the patient carry their name. */
function withoutPatient({ text, subject, patient, ...rest }: FhirResource, { contained }: Clinical): FhirResource {
  return contained ? { ...rest, contained: contained.filter(({ resourceType }) => resourceType !== 'Patient') } : rest;
}

function entryOf({ resource, fullUrl }: FhirItem, medications: Medications): RecordEntry | undefined {
  const summarise = SUMMARIES.get(resource.resourceType);
  if (!summarise) return undefined;
  const fields = parseResource(clinicalSchema, resource);
  const statuses = [fields.status, ...codesOf(fields.verificationStatus)];
  const summary = summarise(fields, medications);
  if (!summary || statuses.some((status) => NEVER_HAPPENED.includes(status ?? ''))) return undefined;
  const { kind, title, date, detail } = summary;
  return {
    kind,
    title: title || resource.resourceType,
    date: date ?? null,
    ...(detail && { detail }),
    sourceId: `${resource.resourceType}/${fields.id || fullUrl || [title, date, detail].join('|')}`,
    raw: withoutPatient(resource, fields),
  };
}

function patientNameIn(items: FhirItem[]): string | undefined {
  const patients = items.filter(({ resource }) => resource.resourceType === 'Patient');
  if (uniqBy(patients, ({ resource, fullUrl }) => resource.id ?? fullUrl).length > 1) {
    throw new FileRefusal('manyPatients', 'The file holds the records of more than one patient.');
  }
  const names = (patients[0] && parseResource(patientSchema, patients[0].resource).name) ?? [];
  const name = names.find(({ use }) => use === 'official') ?? names[0];
  return name && (name.text || [...(name.given ?? []), name.family].filter(Boolean).join(' '));
}

/**
 * Maps FHIR R4 to record entries, oldest first. Pass all the pages of an import as one list, so that
 * medicines are found by reference. Throws a `FileRefusal` that names a field which is not valid.
 */
export function readFhir(json: unknown): FhirRecord {
  const items = itemsIn(json);
  const medications: Medications = new Map();
  for (const { resource, fullUrl } of items.filter((item) => item.resource.resourceType === 'Medication')) {
    medications.set(`Medication/${resource.id}`, resource);
    if (fullUrl) medications.set(typeAndId(fullUrl), resource);
  }
  const entries = items.flatMap((item) => entryOf(item, medications) ?? []);
  return { entries: sortBy(uniqBy(entries, 'sourceId'), 'date'), patientName: patientNameIn(items) };
}
