import type { Purpose } from '@hct/domain/consent';
import { union, without } from 'lodash-es';
import type { Store } from '../gate';

export async function setConsent(store: Store, purpose: Purpose, granted: boolean): Promise<void> {
  const { owner } = store;
  owner.purposes = granted ? union(owner.purposes, [purpose]) : without(owner.purposes, purpose);
  await store.db.updateTable('users').set({ purposes: owner.purposes }).where('id', '=', owner.id).execute();
  const members = await store.activeMembers();
  await store.publish([owner.id, ...members.map(({ userId }) => userId)], { type: 'changed' });
  await store.announce('consentChanged', { purpose, granted });
}
