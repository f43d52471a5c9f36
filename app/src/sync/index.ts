export { restrictMember, useMembers, usePerson, useTeams } from './circle';
export { queryClient, request } from './client';
export { now, useNow } from './clock';
export { syncNow } from './exchange';
export { RequestError } from './http';
export { onServerEvent } from './live';
export { addRecord, removeRecord, savePreferences, saveRecord, usePreferences, useRecord, useRecords } from './records';
export { dismissDroppedWrites, useDroppedWrites, useSyncStatus } from './status';
