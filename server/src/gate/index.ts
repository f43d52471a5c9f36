export { Gate } from './gate';
export type { RecordChange, SharingChange } from './happenings';
export { membersOf } from './members';
export { canRead, findRecord, listRecords, readFeed } from './reading';
export type { Caller, Store } from './store';
export { applyOperation, putRecord, removeRecord } from './writing';
