import type { Alert, AlertLocation } from '@hct/domain/alerts';
import { SECOND, type Instant } from '@hct/domain/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'lodash-es';
import { v4 as uuid } from 'uuid';
import { create } from 'zustand';
import { haptic } from '../device/haptics';
import { locate } from '../device/location';
import { composeText } from '../device/textComposer';
import { t } from '../i18n';
import { now, request } from '../sync';
import { send } from '../sync/http';
import { describePlace } from './place';
import { refreshAlerts } from './queries';

const COUNTDOWN_SECONDS = 5;
const CONFIRM_WITHIN = 5 * SECOND;
const RETRY_AFTER = 3 * SECOND;

export type Caller = { id: string; name: string; phones: string[]; mayLocate: boolean; token?: string };

type Phase = 'countdown' | 'interrupted' | 'sending' | 'unconfirmed' | 'sent';
type Intent = { id: string; at: Instant; phase: Phase };
export type Attempt = Intent & { caller: Caller; secondsLeft: number; location: AlertLocation | null; alert?: Alert };

export const useSos = create<{ attempt?: Attempt; isHidden: boolean }>(() => ({ isHidden: false }));

const storageKey = (caller: Caller): string => `sos:${caller.id}`;

function attemptOf(id: string): Attempt | undefined {
  const { attempt } = useSos.getState();
  return attempt?.id === id ? attempt : undefined;
}

function update(id: string, change: Partial<Attempt>): void {
  const attempt = attemptOf(id);
  if (attempt) useSos.setState({ attempt: { ...attempt, ...change } });
}

// A failing disk must not hold up an SOS. The location is left out, as this store is not encrypted.
const remember = ({ id, at, caller }: Attempt, phase: Phase): void =>
  void AsyncStorage.setItem(storageKey(caller), JSON.stringify({ id, at, phase })).catch(noop);

const forget = ({ caller }: Attempt): void => void AsyncStorage.removeItem(storageKey(caller)).catch(noop);

// The SOS token outlives the access token, so an SOS never waits for a refresh.
const post = ({ id, at, location, caller }: Attempt): Promise<Alert> =>
  send<Alert>('POST', '/alerts', { id, at, location }, caller.token);

function begin(intent: Intent, caller: Caller): Attempt {
  const attempt = { ...intent, caller, secondsLeft: COUNTDOWN_SECONDS, location: null };
  useSos.setState({ attempt, isHidden: false });
  const onFix = (location: AlertLocation): void => {
    update(intent.id, { location });
    const located = attemptOf(intent.id);
    if (located?.phase === 'sent') post(located).then(refreshAlerts, noop);
  };
  if (caller.mayLocate) locate(onFix).catch(noop);
  return attempt;
}

export const textContacts = ({ caller, location }: Attempt): Promise<unknown> =>
  composeText(caller.phones, t('alerts.textBody', { name: caller.name, place: describePlace(location, now()) }));

function fallBackToText(id: string): void {
  const attempt = attemptOf(id);
  if (attempt?.phase !== 'sending') return;
  update(id, { phase: 'unconfirmed' });
  textContacts(attempt).catch(noop);
}

async function deliver(id: string): Promise<void> {
  const attempt = attemptOf(id);
  if (!attempt) return;
  try {
    const alert = await post(attempt);
    forget(attempt);
    update(id, { phase: 'sent', alert });
    const latest = attemptOf(id);
    if (latest && latest.location !== attempt.location) await post(latest).catch(noop);
    void refreshAlerts();
  } catch {
    fallBackToText(id);
    setTimeout(() => void deliver(id), RETRY_AFTER);
  }
}

export function sendSos(attempt: Attempt): void {
  update(attempt.id, { phase: 'sending' });
  remember(attempt, 'sending');
  setTimeout(() => fallBackToText(attempt.id), CONFIRM_WITHIN);
  void deliver(attempt.id);
}

function countDown(id: string, secondsLeft: number): void {
  const attempt = attemptOf(id);
  if (!attempt) return;
  if (secondsLeft === 0) return sendSos(attempt);
  haptic('warning');
  update(id, { secondsLeft });
  setTimeout(() => countDown(id, secondsLeft - 1), SECOND);
}

/** Starts the countdown, or shows the SOS that is still on its way. */
export function startSos(caller: Caller): void {
  const { attempt: current } = useSos.getState();
  if (current && current.phase !== 'sent') return useSos.setState({ isHidden: false });
  const attempt = begin({ id: uuid(), at: now(), phase: 'countdown' }, caller);
  remember(attempt, 'interrupted');
  countDown(attempt.id, COUNTDOWN_SECONDS);
}

export function cancelSos(attempt: Attempt): void {
  const phase = attemptOf(attempt.id)?.phase;
  if (phase !== 'countdown' && phase !== 'interrupted') return;
  useSos.setState({ attempt: undefined });
  forget(attempt);
  request('POST', '/alerts', { id: attempt.id, at: attempt.at, location: null, cancelled: true }).catch(noop);
}

/** Picks up an SOS that the app was closed on: one still counting down asks first, and one already due is sent. */
export async function resumeSos(caller: Caller): Promise<void> {
  const saved = await AsyncStorage.getItem(storageKey(caller));
  if (!saved || useSos.getState().attempt) return;
  const attempt = begin(JSON.parse(saved) as Intent, caller);
  if (attempt.phase === 'sending') sendSos(attempt);
}

export const sendTestAlert = (): Promise<void> =>
  request('POST', '/alerts', { id: uuid(), at: now(), location: null, isTest: true }).then(refreshAlerts);
