import { meets } from '@hct/domain/access';
import { mealKinds, nameOf, repeatOf, type Meal, type WaterLog } from '@hct/domain/meals';
import { LOCAL_HISTORY, type Logged } from '@hct/domain/records';
import { hasAccess } from '@hct/domain/teams';
import {
  clockTimeOf,
  DAY,
  instantOf,
  localDateOf,
  spanOfDay,
  type Instant,
  type LocalDate,
  type Zone,
} from '@hct/domain/time';
import { sortBy } from 'lodash-es';
import { useAccount } from '../auth/session';
import { toast } from '../components';
import { askConsent } from '../consent/askConsent';
import { t } from '../i18n';
import { goBack, replace } from '../navigation/navigate';
import { addRecord, now as currentTime, saveRecord, useNow, useRecords, useTeams } from '../sync';

/** One owner's meals and water, as one reader may use them. */
export type Diary = {
  ownerId: string;
  readerId: string;
  isOwn: boolean;
  /** The owner's name, when the reader is someone else. */
  whose?: string;
  /** Names for `loggedBy`. */
  names: Record<string, string>;
  zone: Zone;
  today: LocalDate;
  /** The oldest day that a device holds whole. */
  earliest: LocalDate;
  canView: boolean;
  canLog: boolean;
  meals: readonly Logged<Meal>[];
  waterLogs: readonly Logged<WaterLog>[];
};

/** The reader's own diary, or that of `ofOwner`. A member may be allowed to log without seeing, or neither. */
export function useDiary(ofOwner?: string): Diary {
  const [account, teams] = [useAccount(), useTeams()];
  const now = useNow();
  const ownerId = ofOwner ?? account.id;
  const isOwn = ownerId === account.id;
  const team = teams.find((each) => each.owner.id === ownerId && hasAccess(each, now));
  const standing = isOwn ? 'owner' : team?.permissions;
  const { name, zone, carers } = team?.owner ?? account;
  const canView = !!standing && meets(standing, mealKinds.meal.read);
  const [meals, waterLogs] = [useRecords('meal', ownerId), useRecords('waterLog', ownerId)];
  return {
    ownerId,
    readerId: account.id,
    isOwn,
    whose: team?.owner.name,
    names: { ...carers, [ownerId]: name },
    zone,
    today: localDateOf(zone, now),
    earliest: localDateOf(zone, now - LOCAL_HISTORY + DAY),
    canView,
    canLog: !!standing && meets(standing, mealKinds.meal.write),
    meals: canView ? meals : [],
    waterLogs: canView ? waterLogs : [],
  };
}

/** Earliest first. */
export function mealsOn({ meals, zone }: Diary, date: LocalDate): Logged<Meal>[] {
  const { from, to } = spanOfDay(zone, date);
  return sortBy(
    meals.filter(({ takenAt }) => takenAt >= from && takenAt < to),
    'takenAt',
  );
}

export const canChange = ({ isOwn, canLog, readerId }: Diary, { loggedBy }: Logged<unknown>): boolean =>
  isOwn || (canLog && loggedBy === readerId);

/** Now, or the same time of day on an earlier date. */
export function momentOn({ zone, today }: Diary, date = today): Instant {
  const now = currentTime();
  return date >= today ? now : instantOf(zone, date, clockTimeOf(zone, now));
}

/** False when the owner declines to have health data kept. */
export const mayKeep = async ({ isOwn }: Diary): Promise<boolean> => !isOwn || askConsent('healthData');

/** Resolves to the new meal's id, or to nothing if it was declined. */
export async function logMeal(diary: Diary, meal: Meal): Promise<string | undefined> {
  if (!(await mayKeep(diary))) return undefined;
  return addRecord('meal', { status: 'done', ...meal }, diary.ownerId);
}

export async function logAgain(diary: Diary, meal: Meal, date?: LocalDate): Promise<void> {
  if (!(await logMeal(diary, repeatOf(meal, momentOn(diary, date))))) return;
  toast(t('meals.capture.logged'), { detail: nameOf(meal) });
  goBack();
}

export const changeMeal = ({ id, ownerId }: Logged<Meal>, fields: Partial<Meal>): Promise<void> =>
  saveRecord('meal', id, fields, ownerId);

/** Route parameters that name the owner only when it is someone else. */
export const ownerParams = ({ isOwn, ownerId }: Diary): { ownerId?: string } => (isOwn ? {} : { ownerId });

/** Shows a meal just logged, in place of the screen that logged it. */
export function showLogged(diary: Diary, id: string): void {
  if (diary.canView) return replace('MealDetail', { id, ...ownerParams(diary) });
  toast(t('meals.capture.logged'));
  goBack();
}
