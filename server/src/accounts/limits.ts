import { DAY, HOUR, MINUTE } from '@hct/domain/time';
import { sql } from 'kysely';
import type { Services } from '../platform/feature';
import { Refused } from '../platform/refusal';
import { digest } from './digest';

type Allowance = [most: number, within: number];

// prettier-ignore
const LIMITS = {
  password: { subject: [[10, 15 * MINUTE], [50, DAY]], network: [200, 15 * MINUTE] },
  code: { subject: [[5, 15 * MINUTE], [15, DAY]], network: [100, 15 * MINUTE] },
  message: { subject: [[5, HOUR], [10, DAY]], network: [40, HOUR] },
  signUp: { subject: [], network: [30, HOUR] },
} satisfies Record<string, { subject: Allowance[]; network: Allowance }>;

type Act = keyof typeof LIMITS;

/**
 * Who is trying, and at what. A device that has been signed in to the account is counted apart, so that a
 * stranger's guesses cannot shut the owner out.
 */
export type Attempt = { subject: string; ip: string; isKnownDevice: boolean };

const subjectKey = (services: Services, act: Act, { subject, isKnownDevice }: Attempt, within: number): string =>
  digest(services, act, subject, isKnownDevice, within);

/** Counts first and judges second, in one statement, so that requests sent together cannot slip past. */
async function count({ db, now }: Services, key: string, [most, within]: Allowance): Promise<void> {
  const at = now();
  const lapsed = sql`attempts.expires_at <= ${at}`;
  const counted = await db
    .insertInto('attempts')
    .values({ key, count: 1, expires_at: at + within })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${lapsed} then 1 else attempts.count + 1 end`,
        expires_at: sql`case when ${lapsed} then excluded.expires_at else attempts.expires_at end`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (counted.count <= most) return;
  const wait = counted.expires_at - at;
  const [code, when] =
    wait <= 15 * MINUTE
      ? ['waitMinutes', 'in 15 minutes']
      : wait <= HOUR
        ? ['waitHour', 'in an hour']
        : ['waitDay', 'tomorrow'];
  throw new Refused(429, code, `Too many tries. Please try again ${when}.`);
}

export async function spend(services: Services, act: Act, attempt: Attempt): Promise<void> {
  const { subject, network } = LIMITS[act];
  // On a local trial everyone comes from one address.
  if (services.settings.isPublic && !attempt.isKnownDevice) {
    await count(services, digest(services, act, 'network', attempt.ip), network);
  }
  for (const allowance of subject) await count(services, subjectKey(services, act, attempt, allowance[1]), allowance);
}

/** A right answer wipes the slate. */
export async function forgive(
  services: Services,
  act: 'password' | 'code' | 'message',
  attempt: Attempt,
): Promise<void> {
  const keys = LIMITS[act].subject.map(([, within]) => subjectKey(services, act, attempt, within));
  await services.db.deleteFrom('attempts').where('key', 'in', keys).execute();
}
