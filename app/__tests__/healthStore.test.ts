import { sampleBatchSchema } from '@hct/domain/samples';
import { newLink, readHealthStore } from '../src/briefing/readHealthStore';
import { healthStore } from '../src/device/healthStore';

/** What HealthKit holds, by identifier, in the order it was written. An anchor is a place in that list. */
let mockLog: Record<string, object[]>;

jest.mock('@kingstinct/react-native-healthkit', () => {
  const query =
    (field: string, fixed?: string) =>
    async (...args: never[]) => {
      const { anchor = '0', limit } = args.at(-1)! as { anchor?: string; limit: number };
      const changes = (mockLog[fixed ?? args[0]!] ?? []).slice(Number(anchor), Number(anchor) + limit);
      return {
        [field]: changes.filter((change) => 'startDate' in change),
        deletedSamples: changes.filter((change) => !('startDate' in change)),
        newAnchor: String(Number(anchor) + changes.length),
      };
    };
  return {
    isHealthDataAvailable: () => true,
    queryQuantitySamplesWithAnchor: query('samples'),
    queryCategorySamplesWithAnchor: query('samples'),
    queryCorrelationSamplesWithAnchor: query('correlations'),
    queryElectrocardiogramSamplesWithAnchor: query('samples', 'ecg'),
  };
});

const AT = Date.parse('2020-03-01T07:00:00Z');
const DAY = 86_400_000;
const written = (uuid: string, fields: object, length = 0) => ({
  uuid,
  startDate: new Date(AT - length),
  endDate: new Date(AT),
  sourceRevision: { source: { name: 'Rose', bundleIdentifier: 'com.apple.health.1A2B' }, productType: 'Watch7,1' },
  ...fields,
});

function phone() {
  const state = {
    link: newLink(AT),
    batches: [] as ReturnType<typeof sampleBatchSchema.parse>[],
    failsAt: -1,
  };
  const sync = () =>
    readHealthStore(healthStore!, state.link, {
      async sendBatch(batch) {
        if (state.batches.length === state.failsAt) throw new Error('errors.offline');
        state.batches.push(sampleBatchSchema.parse(batch));
      },
      keepLink: async (link) => (state.link = link),
      showProgress: () => undefined,
    });
  return Object.assign(state, { sync, sent: () => state.batches.flatMap(({ samples }) => samples) });
}

it('converts each kind of sample to our units', async () => {
  const half = (name: string, quantity: number) => ({
    quantityType: `HKQuantityTypeIdentifierBloodPressure${name}`,
    quantity,
    unit: 'kPa',
  });
  mockLog = {
    HKCategoryTypeIdentifierSleepAnalysis: [written('a', { value: 4 }, 60_000)],
    HKCorrelationTypeIdentifierBloodPressure: [
      written('b', { objects: [half('Diastolic', 10.7), half('Systolic', 16)] }),
    ],
    ecg: [
      written('c', {
        classification: 'sinusRhythm',
        averageHeartRateBpm: 64,
        samplingFrequencyHz: 512,
        voltages: [{ voltage: 0.00012 }],
      }),
    ],
    HKQuantityTypeIdentifierOxygenSaturation: [written('e', { quantity: 0.97 })],
    HKQuantityTypeIdentifierAppleWalkingSteadiness: [written('f', { quantity: 0.8 }, 7 * DAY)],
  };
  const iPhone = phone();
  await iPhone.sync();
  expect(iPhone.sent()).toMatchObject([
    { type: 'sleepStage', value: 4, endAt: AT, source: 'Apple Watch', sourceId: 'a' },
    { type: 'bp', value: 120, value2: 80 },
    { type: 'ecg', value: 64, ecg: { rateHz: 512, microvolts: [120] } },
    { type: 'spo2', value: 97 },
    { type: 'walkingSteadiness', value: 80, at: AT },
  ]);
});

it('goes on after a failure from the page that was lost, then sends only changes and deletions', async () => {
  const pulses: object[] = Array.from({ length: 2500 }, (_, index) => written(`p${index}`, { quantity: 60 }));
  mockLog = { HKQuantityTypeIdentifierHeartRate: pulses };
  const iPhone = phone();
  iPhone.failsAt = 1;
  await expect(iPhone.sync()).rejects.toThrow('errors.offline');
  iPhone.failsAt = -1;
  await iPhone.sync();
  expect(iPhone.sent()).toHaveLength(2500);

  pulses.push({ uuid: 'p7' }, written('new', { quantity: 70 }));
  await iPhone.sync();
  expect(iPhone.batches.slice(2)).toMatchObject([
    { samples: [{ sourceId: 'new' }], removed: { type: 'hr', sourceIds: ['p7'] } },
  ]);
});

it('notes that nothing came when every type was refused', async () => {
  mockLog = {};
  expect(await phone().sync()).toMatchObject({ hasData: false });
});
