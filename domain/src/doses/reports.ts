import { sortBy } from 'lodash-es';
import type { Logged } from '../records';
import { MINUTE } from '../time';
import type { DoseEvent } from './schemas';

export type EventOf<Action extends DoseEvent['action']> = Logged<Extract<DoseEvent, { action: Action }>>;
export type Report = EventOf<'taken' | 'skipped'>;

/** Whether several reports of Taken are still unexplained, or were said to be one dose, or separate doses. */
export type Doubling = 'unanswered' | 'same' | 'separate';

/** The owner can undo anything; a member only what they logged themselves. */
export const mayUndo = (personId: string | null, event: Logged<DoseEvent>): boolean =>
  personId === event.loggedBy || personId === event.ownerId;

/** The reports and answers that have not been undone, oldest first. */
export function standing(events: readonly Logged<DoseEvent>[]): { reports: Report[]; answers: EventOf<'answer'>[] } {
  const undos = events.filter((event) => event.action === 'undo');
  const kept = sortBy(events, 'at', 'id').filter(
    (event) => !undos.some((undo) => undo.about.includes(event.id) && mayUndo(undo.loggedBy, event)),
  );
  return {
    reports: kept.filter((event) => event.action === 'taken' || event.action === 'skipped'),
    answers: kept.filter((event) => event.action === 'answer'),
  };
}

const isRepeatedTap = (earlier: Report, later: Report): boolean =>
  earlier.loggedBy === later.loggedBy && later.at - earlier.at < MINUTE;

export type Intake = {
  /** The reports that stand for medicine really taken: the first, and any confirmed as separate from it. */
  taken: EventOf<'taken'>[];
  doubling?: Doubling;
  answers: EventOf<'answer'>[];
};

/** What one dose's reports add up to. Where answers disagree, "separate" wins, as the one that needs action. */
export function intakeOf(reports: Report[], allAnswers: EventOf<'answer'>[]): Intake {
  const claims = reports
    .filter((report) => report.action === 'taken')
    .filter((report, index, all) => !all.slice(0, index).some((earlier) => isRepeatedTap(earlier, report)));
  if (claims.length < 2) return { taken: claims, answers: [] };

  const answers = allAnswers.filter(({ about }) => claims.filter(({ id }) => about.includes(id)).length > 1);
  const taken = claims.filter(
    ({ id }, index) => index === 0 || answers.some(({ separate, about }) => separate && about.includes(id)),
  );
  const answered = answers.some(({ about }) => claims.every(({ id }) => about.includes(id)));
  return { taken, answers, doubling: !answered ? 'unanswered' : taken.length > 1 ? 'separate' : 'same' };
}
