import type { Sample, SampleType } from '@hct/domain/samples';
import type { Instant } from '@hct/domain/time';

/** HealthKit holds no CPAP data. */
export type StoreType = Exclude<SampleType, 'cpapAhi' | 'cpapEvent'>;

/** What changed after an anchor. With `more`, ask again from the new one. */
export type StorePage = {
  samples: Sample[];
  deletedIds: string[];
  anchor: string;
  more: boolean;
};

export type HealthStore = {
  /** In the order in which a first import reads them: what the briefing needs comes first. */
  types: readonly StoreType[];
  /** Whether the system has asked on this phone. It never says what was refused: a refusal looks like no data. */
  hasAsked(): Promise<boolean>;
  requestAccess(): Promise<void>;
  read(type: StoreType, since: Instant, anchor?: string): Promise<StorePage>;
  /** Also wakes the app in the background. Resolves to a function that stops listening. */
  listen(onChange: () => void): Promise<() => void>;
  stopWaking(): Promise<void>;
};
