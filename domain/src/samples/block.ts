import { flatMap, groupBy, sortBy } from 'lodash-es';
import { z } from 'zod';
import { localDateSchema, type LocalDate } from '../time';
import { sampleTypeSchema, type Sample, type SampleType } from './sample';

type Shared = Pick<Sample, 'source' | 'importId' | 'offsetMin'>;
type Row = [sinceMidnight: number, value: number, rest?: Omit<Sample, keyof Shared | 'type' | 'at' | 'value'>];

/** One type's samples that start on one UTC date, so that a change of zone never moves them. */
export const sampleBlockSchema = z.object({
  type: sampleTypeSchema,
  date: localDateSchema,
  series: z.array(
    z.object({
      source: z.string(),
      importId: z.string().optional(),
      offsetMin: z.number().optional(),
      // Each sample was checked on its way in, and a night of blood oxygen has 30,000 of them.
      rows: z
        .unknown()
        .meta({ description: '[milliseconds since midnight UTC, value, other fields?] for each sample' }),
    }),
  ),
});
export type SampleBlock = z.infer<typeof sampleBlockSchema>;

export const blockIdOf = (type: SampleType, date: LocalDate): string => `${type}:${date}`;

export function toBlock(type: SampleType, date: LocalDate, samples: readonly Sample[]): SampleBlock {
  const midnight = Date.parse(date);
  const toRow = ({ at, value, value2, endAt, sourceId, limit, ecg }: Sample): Row =>
    (value2 ?? endAt ?? sourceId ?? limit ?? ecg) === undefined
      ? [at - midnight, value]
      : [at - midnight, value, { value2, endAt, sourceId, limit, ecg }];
  const series = Object.values(
    groupBy(samples, ({ source, importId, offsetMin }) => `${importId} ${offsetMin} ${source}`),
  );
  return {
    type,
    date,
    series: series.map((own) => {
      const { source, importId, offsetMin } = own[0]!;
      return { source, importId, offsetMin, rows: own.map(toRow) };
    }),
  };
}

/** A block's samples, oldest first. */
export function samplesIn({ type, date, series }: SampleBlock): Sample[] {
  const midnight = Date.parse(date);
  const samples = flatMap(series, ({ rows, source, importId, offsetMin }) =>
    (rows as Row[]).map(([since, value, rest]) => ({
      type,
      value,
      at: midnight + since,
      source,
      importId,
      offsetMin,
      ...rest,
    })),
  );
  return series.length === 1 ? samples : sortBy(samples, 'at');
}
