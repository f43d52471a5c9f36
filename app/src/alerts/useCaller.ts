import { compact } from 'lodash-es';
import { sosToken, useAccount } from '../auth/session';
import { useSafetyContacts } from './queries';
import type { Caller } from './sos';

export function useCaller(): Caller {
  const { id, name, purposes } = useAccount();
  const phones = compact(useSafetyContacts().map(({ phone }) => phone));
  return { id, name, phones, mayLocate: purposes.includes('location'), token: sosToken() };
}
