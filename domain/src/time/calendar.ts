import { z } from 'zod';

/** Milliseconds since 1970, UTC. */
export type Instant = number;
/** A day on someone's own calendar, as `YYYY-MM-DD`. */
export type LocalDate = string;
/** A time on someone's own clock, as `HH:mm`. */
export type ClockTime = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const instantSchema = z.int().min(Date.UTC(1900, 0)).max(Date.UTC(2200, 0));
export const localDateSchema = z.iso.date('errors.date');
export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'errors.time');

export const addDays = (date: LocalDate, days: number): LocalDate =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

export const daysBetween = (from: LocalDate, to: LocalDate): number => (Date.parse(to) - Date.parse(from)) / DAY;

/** Every date from `from` to `to`, both included. */
export const datesBetween = (from: LocalDate, to: LocalDate): LocalDate[] =>
  Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, days) => addDays(from, days));

/** 1 for Monday to 7 for Sunday. */
export const weekdayOf = (date: LocalDate): number => new Date(date).getUTCDay() || 7;

export const mondayOf = (date: LocalDate): LocalDate => addDays(date, 1 - weekdayOf(date));
