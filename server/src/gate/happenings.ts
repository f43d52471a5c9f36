import type { KindName, RecordOf } from '@hct/domain/catalog';
import type { Purpose } from '@hct/domain/consent';
import type { Member } from '@hct/domain/teams';

export type RecordChange<Kind extends KindName> = {
  id: string;
  /** Absent when the record is new. */
  before?: RecordOf<Kind>;
  /** Absent when it was removed. */
  after?: RecordOf<Kind>;
};

export type SharingChange = {
  before: Member;
  after: Member;
  by: 'owner' | 'member' | 'server';
  /** The owner's typed name, when access was granted or widened. */
  signature?: string;
};

/** What features can react to, inside the transaction that caused it. Each record kind is one too. */
export type Happenings = { [Kind in KindName]: RecordChange<Kind> } & {
  consentChanged: { purpose: Purpose; granted: boolean };
  sharingChanged: SharingChange;
  zoneChanged: undefined;
};
