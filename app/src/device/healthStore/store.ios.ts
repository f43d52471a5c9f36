import { sampleSchema, type Sample } from '@hct/domain/samples';
import type { Instant } from '@hct/domain/time';
import {
  AuthorizationRequestStatus,
  clearBackgroundTypes,
  configureBackgroundTypes,
  disableAllBackgroundDelivery,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamplesWithAnchor,
  queryCorrelationSamplesWithAnchor,
  queryElectrocardiogramSamplesWithAnchor,
  queryQuantitySamplesWithAnchor,
  requestAuthorization,
  subscribeToChanges,
  UpdateFrequency,
  type DeletedSample,
  type SampleTypeIdentifier,
} from '@kingstinct/react-native-healthkit';
import {
  DIASTOLIC,
  fromBloodPressure,
  fromEcg,
  fromQuantity,
  fromSleep,
  QUANTITIES,
  SYSTOLIC,
  type QuantityType,
} from './convert';
import type { HealthStore, StorePage, StoreType } from './types';

const PAGE = 2000;
const ECG_PAGE = 10;
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';

/** Blood pressure is asked for and watched by its two halves: HealthKit refuses both for the pair. */
const IDENTIFIERS: SampleTypeIdentifier[] = [
  SLEEP,
  SYSTOLIC,
  DIASTOLIC,
  'HKElectrocardiogramType',
  ...Object.values(QUANTITIES).map(([identifier]) => identifier),
];

type Reply = { deletedSamples: readonly DeletedSample[]; newAnchor: string };

/** A sample that the server would refuse is dropped here, or it would hold up its page for good. */
const pageOf = ({ deletedSamples, newAnchor }: Reply, samples: Sample[]): StorePage => ({
  samples: samples.filter((sample) => sampleSchema.safeParse(sample).success),
  deletedIds: deletedSamples.map(({ uuid }) => uuid),
  anchor: newAnchor,
  more: samples.length + deletedSamples.length > 0,
});

async function read(type: StoreType, since: Instant, anchor?: string): Promise<StorePage> {
  const options = { anchor, limit: PAGE, filter: { date: { startDate: new Date(since) } } };
  if (type === 'sleepStage') {
    const reply = await queryCategorySamplesWithAnchor(SLEEP, options);
    return pageOf(
      reply,
      reply.samples.map((sample) => fromSleep(sample, Date.now())),
    );
  }
  if (type === 'bp') {
    const reply = await queryCorrelationSamplesWithAnchor('HKCorrelationTypeIdentifierBloodPressure', options);
    return pageOf(reply, reply.correlations.map(fromBloodPressure));
  }
  if (type === 'ecg') {
    // ECGs are few and worth keeping, so all are read, however old.
    const reply = await queryElectrocardiogramSamplesWithAnchor({ anchor, limit: ECG_PAGE, includeVoltages: true });
    return pageOf(reply, reply.samples.map(fromEcg));
  }
  const [identifier, unit] = QUANTITIES[type];
  const reply = await queryQuantitySamplesWithAnchor(identifier, { ...options, unit });
  return pageOf(
    reply,
    reply.samples.map((sample) => fromQuantity(type, sample)),
  );
}

const healthKit: HealthStore = {
  types: ['sleepStage', 'bp', 'ecg', ...(Object.keys(QUANTITIES) as QuantityType[])],
  read,
  hasAsked: async () =>
    (await getRequestStatusForAuthorization({ toRead: IDENTIFIERS })) === AuthorizationRequestStatus.unnecessary,
  async requestAccess() {
    await requestAuthorization({ toRead: IDENTIFIERS });
  },
  async listen(onChange) {
    // This comes first: it drops the listeners of an earlier call, and later ones share its observers.
    await configureBackgroundTypes(IDENTIFIERS, UpdateFrequency.hourly);
    const subscriptions = IDENTIFIERS.map((identifier) => subscribeToChanges(identifier, onChange));
    return () => subscriptions.forEach(({ remove }) => remove());
  },
  async stopWaking() {
    await clearBackgroundTypes();
    await disableAllBackgroundDelivery();
  },
};

export const healthStore: HealthStore | undefined = isHealthDataAvailable() ? healthKit : undefined;
