import { round } from 'lodash-es';
import { DAY, HOUR, SECOND } from '../../time';
import { createZoneFinder, dateOfWall, momentAt, momentOfWall, type Moment } from '../clock';
import { FileRefusal } from '../problems';
import type { DeviceReadings, Reading } from '../reader';
import { readEdf, type Edf, type Signal } from './edf';

/** The values of a `cpapEvent` sample. Arousals are not part of the AHI. */
export const CPAP_EVENT = { obstructive: 0, central: 1, apnea: 2, hypopnea: 3, arousal: 4 } as const;

const EVENT_OF_LABEL = new Map<string, number>([
  ['obstructive apnea', CPAP_EVENT.obstructive],
  ['central apnea', CPAP_EVENT.central],
  ['apnea', CPAP_EVENT.apnea],
  ['hypopnea', CPAP_EVENT.hypopnea],
  ['arousal', CPAP_EVENT.arousal],
]);
const MOST_NIGHTS = 40 * 366;
const LONGEST_OXIMETRY_RECORD_SECONDS = 60;

const findSignal = ({ signals }: Edf, label: RegExp): Signal | undefined =>
  signals.find((signal) => label.test(signal.label));

const isWithin = (value: number | undefined, min: number, max: number): value is number =>
  value !== undefined && value >= min && value <= max;

/** `STR.edf` has one record for each day from noon to noon. */
function readNights({ startWall }: Edf, usage: Signal, ahi: Signal, zoneName: string): Reading[] {
  const findZone = createZoneFinder();
  const [minutesByDay, ahiByDay] = [usage.values(), ahi.values()];
  if (minutesByDay.length > MOST_NIGHTS) throw new FileRefusal('tooLarge', 'The file holds over 40 years of nights.');
  const firstNoon = Math.floor(startWall / DAY) * DAY + 12 * HOUR;
  return minutesByDay.flatMap((minutes, day): Reading[] => {
    const perHour = ahiByDay[day];
    if (!isWithin(minutes, 1, 25 * 60) || !isWithin(perHour, 0, 240)) return [];
    const noon = firstNoon + day * DAY;
    const zone = findZone(zoneName, noon);
    const span = { ...momentOfWall(zone, noon), endAt: momentOfWall(zone, noon + DAY).at };
    // A card read during a night holds part of it, which the next import replaces by this id.
    const sourceId = `night-${dateOfWall(noon)}`;
    return [{ type: 'cpapAhi', value: round(perHour, 2), value2: Math.round(minutes), ...span, sourceId }];
  });
}

/** Counts elapsed seconds from the file's start, so that a change of the clocks shifts nothing. */
function sessionClock({ startWall }: Edf, zoneName: string): (seconds: number) => Moment {
  const zone = createZoneFinder()(zoneName, startWall);
  const start = momentOfWall(zone, startWall).at;
  return (seconds) => momentAt(zone, start + Math.round(seconds * SECOND));
}

function readOximetry(edf: Edf, oxygen: Signal, zoneName: string): Reading[] {
  const after = sessionClock(edf, zoneName);
  const read = (type: 'spo2' | 'hr', signal: Signal | undefined, max: number): Reading[] =>
    signal?.values().flatMap((value, index) => {
      const seconds = (index * edf.recordSeconds) / signal.perRecord;
      return isWithin(value, 1, max) ? [{ type, value: round(value, 2), ...after(seconds) }] : [];
    }) ?? [];
  return [...read('spo2', oxygen, 100), ...read('hr', findSignal(edf, /^puls/i), 300)];
}

/** An annotation is `+onset`, 0x15, a duration, 0x14 and a label. ResMed's onset marks the event's end. */
function readEvents(edf: Edf, annotations: Signal, zoneName: string): Reading[] {
  const after = sessionClock(edf, zoneName);
  return annotations
    .texts()
    .flatMap((text) => text.split('\0'))
    .flatMap((annotation): Reading[] => {
      const [timing = '', label = ''] = annotation.split('\x14');
      const [end, seconds = 0] = timing.split('\x15').map(Number);
      const value = EVENT_OF_LABEL.get(label.trim().toLowerCase());
      if (value === undefined) return [];
      if (!isWithin(end, 0, (2 * DAY) / SECOND) || !isWithin(seconds, 0, HOUR / SECOND)) {
        throw new FileRefusal('badValue', `The time of an event (${label}) is damaged. Copy the file again.`);
      }
      return [{ type: 'cpapEvent', value, ...after(end - seconds), endAt: after(end).at }];
    });
}

function readSignals(edf: Edf, zone: string): Reading[] {
  const usage = findSignal(edf, /^(duration|mask dur)$/i);
  const ahi = findSignal(edf, /^ahi$/i);
  if (usage?.perRecord === 1 && ahi?.perRecord === 1) return readNights(edf, usage, ahi, zone);
  const oxygen = findSignal(edf, /^spo2(\.1s)?$/i);
  if (oxygen && edf.recordSeconds <= LONGEST_OXIMETRY_RECORD_SECONDS) return readOximetry(edf, oxygen, zone);
  const annotations = findSignal(edf, /^edf annotations$/i);
  if (annotations && edf.signals.length <= 2) return readEvents(edf, annotations, zone);
  throw new FileRefusal(
    'unrecognised',
    'This EDF file holds no nights, events or oximetry. From a ResMed card, choose STR.edf or an EVE, SAD or SA2 file.',
  );
}

export const readResMed = (bytes: Uint8Array, zone: string): DeviceReadings => ({
  source: 'ResMed',
  readings: readSignals(readEdf(bytes), zone),
});
