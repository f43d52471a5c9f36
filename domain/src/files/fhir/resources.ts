import { z } from 'zod';
import { partialDateSchema } from '../../timeline';
import { FileRefusal } from '../problems';

const resourceSchema = z.looseObject({
  resourceType: z.string(),
  id: z.union([z.string(), z.number().transform(String)]).nullish(),
});
export type FhirResource = z.infer<typeof resourceSchema>;
/** A resource with the address by which others in its bundle refer to it. */
export type FhirItem = { resource: FhirResource; fullUrl?: string };

const bundleSchema = z.object({
  entry: z.array(z.object({ fullUrl: z.string().nullish(), resource: resourceSchema.nullish() })).nullish(),
});

const text = z.string().trim().nullish();
const concept = z.object({
  text,
  coding: z.array(z.object({ system: text, code: text, display: text })).nullish(),
});
export type Concept = z.infer<typeof concept>;

/** The provider's own calendar day, or its month or year where that is all it knows. */
const date = z
  .string()
  .transform((written) => written.trim().split(/[T ]/)[0]!)
  .pipe(partialDateSchema)
  .refine((day) => day >= '1900' && day < '2200')
  .nullish();
const period = z.object({ start: date, end: date }).nullish();
const quantity = z.object({
  value: z.union([z.number(), z.string()]).nullish(),
  comparator: text,
  unit: text,
  code: text,
});
const directions = z.array(z.object({ text })).nullish();
const result = {
  valueQuantity: quantity.nullish(),
  valueCodeableConcept: concept.nullish(),
  valueString: text,
  valueInteger: z.number().nullish(),
};

/** The fields that we read, of any resource that becomes an entry. */
export const clinicalSchema = z.object({
  id: text,
  status: text,
  verificationStatus: concept.nullish(),
  category: z.union([z.array(concept), concept.transform((one) => [one])]).nullish(),
  code: concept.nullish(),
  type: z.array(concept).nullish(),
  class: z.object({ display: text }).nullish(),
  vaccineCode: concept.nullish(),
  medicationCodeableConcept: concept.nullish(),
  medicationReference: z.object({ reference: text, display: text }).nullish(),
  contained: z.array(resourceSchema).nullish(),
  dosageInstruction: directions,
  dosage: directions,
  onsetDateTime: date,
  onsetPeriod: period,
  recordedDate: date,
  effectiveDateTime: date,
  effectiveInstant: date,
  effectivePeriod: period,
  issued: date,
  authoredOn: date,
  dateAsserted: date,
  occurrenceDateTime: date,
  period,
  ...result,
});
export type Clinical = z.infer<typeof clinicalSchema>;

export const medicationSchema = z.object({ code: concept.nullish() });

export const patientSchema = z.object({
  name: z.array(z.object({ use: text, text, family: text, given: z.array(text).nullish() })).nullish(),
});

export function parseResource<Schema extends z.ZodType>(schema: Schema, resource: FhirResource): z.output<Schema> {
  const parsed = schema.safeParse(resource);
  if (parsed.success) return parsed.data;
  const value = [resource.resourceType, ...parsed.error.issues[0]!.path].join('.');
  throw new FileRefusal('badValue', `The record's ${value} is not valid FHIR R4.`, { value });
}

/** The resources in a bundle, in a single resource, or in a list of either. */
export function itemsIn(json: unknown): FhirItem[] {
  const documents = z.array(resourceSchema).safeParse([json].flat());
  if (!documents.success) throw new FileRefusal('unrecognised', 'This JSON is not FHIR: it has no resourceType.');
  return documents.data.flatMap((document): FhirItem[] => {
    if (document.resourceType !== 'Bundle') return [{ resource: document }];
    const entries = parseResource(bundleSchema, document).entry ?? [];
    return entries.flatMap(({ resource, fullUrl }) => (resource ? [{ resource, fullUrl: fullUrl ?? undefined }] : []));
  });
}
