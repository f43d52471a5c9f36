import { canRead, type Store } from '../gate';
import { noAccess } from '../platform/refusal';
import { migration } from '../platform/schema';

declare module '../platform/database/tables' {
  interface Tables {
    meal_photos: { owner_id: string; meal_id: string; body: Buffer };
  }
}

export const photoMigrations = {
  '030_meal_photos': migration(
    `create table meal_photos (
      owner_id uuid not null references users on delete cascade, meal_id text not null, body bytea not null,
      primary key (owner_id, meal_id))`,
  ),
};

const contextOf = (mealId: string): string => `mealPhoto/${mealId}`;

/** The first photo stays, so a resend changes nothing. Returns whether this one was kept. */
export async function keepPhoto({ db, owner, cipher }: Store, mealId: string, photo: Buffer): Promise<boolean> {
  const kept = await db
    .insertInto('meal_photos')
    .values({ owner_id: owner.id, meal_id: mealId, body: cipher.seal(photo, contextOf(mealId)) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('meal_id')
    .executeTakeFirst();
  return kept !== undefined;
}

/** A JPEG, for whoever may read the meal. */
export async function readPhoto(store: Store, mealId: string): Promise<Buffer | undefined> {
  if (!canRead(store, 'meal')) throw noAccess();
  const row = await store.db
    .selectFrom('meal_photos')
    .select('body')
    .where((eb) => eb.and({ owner_id: store.owner.id, meal_id: mealId }))
    .executeTakeFirst();
  await store.logAccess('viewed', 'meal');
  return row && store.cipher.open(row.body, contextOf(mealId));
}

export async function erasePhoto({ db, owner }: Store, mealId: string): Promise<void> {
  await db
    .deleteFrom('meal_photos')
    .where((eb) => eb.and({ owner_id: owner.id, meal_id: mealId }))
    .execute();
}
