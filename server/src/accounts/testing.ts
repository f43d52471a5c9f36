import type { Reply, World } from '../testing/world';

export const PASSWORD = 'marmalade on toast';

let made = 0;
export const newEmail = (): string => `person${++made}@example.org`;
export const newPhone = (): string => `+1415555${String(++made).padStart(4, '0')}`;

export const signUp = (world: World, email: string, more: object = {}): Promise<Reply> =>
  world.request('POST', '/auth/signup', { name: 'Rose', email, password: PASSWORD, adult: true, ...more });

/** The code in the latest message to an address. */
export const codeSentTo = (world: World, address: string): string | undefined =>
  world.outbox.findLast(({ to }) => to === address)?.text.match(/\b\d{6}\b/)?.[0];

export async function proveAddress(world: World, token: string, contact: string): Promise<Reply> {
  await world.request('POST', '/account/addresses/start', { contact }, token);
  return world.request('POST', '/account/addresses/verify', { contact, code: codeSentTo(world, contact) }, token);
}
