import { countBy } from 'lodash-es';
import type { Sample } from '../samples';
import { MINUTE } from '../time';
import type { RecordEntry } from '../timeline';
import { dateOfWall } from './clock';

/** What the owner confirms before anything is saved. */
export type ImportPreview = {
  /** By sample type or entry kind. */
  counts: Record<string, number>;
  /** The first and last local date. An entry's may be only a month or a year. */
  from?: string;
  to?: string;
  /** Whose record a FHIR file is. Show it; never store it. */
  patientName?: string;
};

const localDate = ({ at, offsetMin = 0 }: Sample): string => dateOfWall(at + offsetMin * MINUTE);

export const previewSamples = (oldestFirst: Sample[]): ImportPreview => ({
  counts: countBy(oldestFirst, 'type'),
  from: localDate(oldestFirst[0]!),
  to: localDate(oldestFirst.at(-1)!),
});

export function previewEntries(oldestFirst: RecordEntry[], patientName?: string): ImportPreview {
  const dates = oldestFirst.flatMap(({ date }) => date ?? []);
  return { counts: countBy(oldestFirst, 'kind'), from: dates[0], to: dates.at(-1), patientName };
}
