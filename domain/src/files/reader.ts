import type { Sample } from '../samples';
import type { DateOrder } from './problems';

export type DeviceSource = 'Dexcom' | 'FreeStyle Libre' | 'Omron' | 'ResMed' | 'O2Ring' | 'Apple Watch';

export type FileContext = {
  /** Used only to settle the order of day and month. */
  name: string;
  /** The IANA zone in which times without an offset are read. */
  zone: string;
  /** The answer to an earlier question about this file. */
  dateOrder?: DateOrder;
};

/** A sample before its file's source is set. */
export type Reading = Omit<Sample, 'source'>;
export type DeviceReadings = { source: DeviceSource; readings: Reading[] };
