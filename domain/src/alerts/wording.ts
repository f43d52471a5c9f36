import { clockTimeOf, localDateOf, type Instant, type Zone } from '../time';

export type AlertCause =
  | { kind: 'sos' | 'fall' | 'gait'; at: Instant }
  | { kind: 'missedDose'; scheduledAt: Instant; medicines: string[] }
  | { kind: 'lowSupply'; medicationId: string; medicines: string[] }
  | { kind: 'watchFault'; at: Instant; cause: string; lastHeardAt?: Instant };

export type Resolution =
  | { outcome: 'taken' | 'skipped'; at: Instant }
  | { outcome: 'ok' | 'falseAlarm' | 'withdrawn' | 'noLongerLow' | 'recovered' };

type Story = { cause: AlertCause; isTest: boolean; resolution?: Resolution; lastSyncAt: Instant | null };
type Subject = { name: string; zone: Zone };

const momentOf = (zone: Zone, at: Instant): string => `${clockTimeOf(zone, at)} on ${localDateOf(zone, at)}`;

function whatHappened({ cause, lastSyncAt }: Story, { name, zone }: Subject, namesMedicines: boolean): string {
  const medicines = 'medicines' in cause && namesMedicines ? ` (${cause.medicines.join(', ')})` : '';
  switch (cause.kind) {
    case 'sos':
      return `${name} sent an SOS.`;
    case 'fall':
      return `${name} may have fallen.`;
    case 'gait':
      return `${name}'s walking pattern has changed.`;
    case 'lowSupply':
      return `${name} is running low on a medicine${medicines}.`;
    case 'missedDose': {
      const synced = lastSyncAt ? ` Their app had last synced at ${momentOf(zone, lastSyncAt)}.` : '';
      return `${name}'s ${clockTimeOf(zone, cause.scheduledAt)} dose${medicines} was not recorded.${synced}`;
    }
    case 'watchFault': {
      const heard = cause.lastHeardAt ? ` It was last heard at ${momentOf(zone, cause.lastHeardAt)}.` : '';
      return `${name}'s watch is not checking for falls.${heard}`;
    }
  }
}

function howItEnded(resolution: Resolution, { name, zone }: Subject): string {
  switch (resolution.outcome) {
    case 'ok':
    case 'falseAlarm':
      return `${name} says "I'm OK".`;
    case 'taken':
      return `it was taken at ${clockTimeOf(zone, resolution.at)}.`;
    case 'skipped':
      return 'it is now recorded, with at least one medicine skipped.';
    case 'withdrawn':
      return 'this no longer applies.';
    case 'noLongerLow':
      return 'the supply is no longer low.';
    case 'recovered':
      return 'the watch is checking again.';
  }
}

/** Times are on the owner's clock. */
export function describeAlert(story: Story, owner: Subject, namesMedicines: boolean): string {
  const test = story.isTest ? 'This is a test. ' : '';
  const update = story.resolution ? ` Update: ${howItEnded(story.resolution, owner)}` : '';
  return `${test}${whatHappened(story, owner, namesMedicines)}${update}`;
}

export function describePlace(location: { lat: number; lng: number; at: Instant } | null, zone: Zone): string {
  if (!location) return 'Location unavailable.';
  return `Location at ${momentOf(zone, location.at)}, their time: ${location.lat}, ${location.lng}.`;
}
