import { isFall } from '@hct/domain/falls';
import type { Instant } from '@hct/domain/time';
import {
  onServerClock,
  reportSchema,
  withHeartbeat,
  type Coverage,
  type Report,
  type ReportsReply,
  type Signal,
  type Watch,
} from '@hct/domain/watch';
import { setImmediate } from 'node:timers/promises';
import type { Gate, Store } from '../gate';
import { addManySamples } from '../samples';
import { coverageOf, saveCoverage } from './coverage';
import { faceOf } from './face';
import { takeFix, takeSignal } from './incidents';
import { unpaired, type Wrist } from './pairing';

type Presence = { coverage: Coverage; watch: Watch };

/** Refuses a watch that has lost its consent or its pairing. */
export async function admit(store: Store, { watchId }: Wrist): Promise<Presence> {
  store.requireConsent('watch');
  const coverage = await coverageOf(store);
  const watch = coverage.watches.find(({ id }) => id === watchId);
  if (!watch) throw unpaired();
  return { coverage, watch };
}

function signalOf(report: Report, { pairedAt }: Watch): Signal | undefined {
  if (report.type === 'ok' || report.type === 'help' || report.type === 'sos') return report;
  // Apple replays its latest fall, however old, when permission is first given.
  if (report.type === 'fall') return report.at < pairedAt ? undefined : report;
  if (report.type !== 'impact' || !isFall(report.readings)) return undefined;
  return { ...report, type: 'fall', resolution: 'detected' };
}

/** What a report changes. Most heartbeats and impacts change nothing, and then cost no write. */
function changeFor(
  report: Report,
  { coverage, watch }: Presence,
  now: Instant,
): ((store: Store, present: Presence) => Promise<void>) | undefined {
  if (report.type === 'location') return (store) => takeFix(store, report.location);
  if (report.type === 'heartbeat') {
    if (withHeartbeat(coverage, watch.id, report, now) === coverage) return undefined;
    return (store, present) => saveCoverage(store, withHeartbeat(present.coverage, watch.id, report, store.now));
  }
  const signal = signalOf(report, watch);
  return signal && ((store) => takeSignal(store, signal, watch.platform === 'simulator' ? 'simulator' : 'watch'));
}

export async function takeReports(
  gate: Gate,
  wrist: Wrist,
  { sentAt, reports: sent }: { sentAt: Instant; reports: { id: string }[] },
): Promise<ReportsReply> {
  const { ownerId } = wrist;
  const reader = await gate.read('server', ownerId);
  let presence = await admit(reader, wrist);
  const parsed = sent.map((report) => reportSchema.safeParse(report));
  const reports = parsed.flatMap(({ data }) => (data ? onServerClock(data, sentAt, reader.now) : []));

  for (const [index, report] of reports.entries()) {
    if (index > 0) await setImmediate();
    const change = changeFor(report, presence, reader.now);
    if (!change) continue;
    await gate.write('server', ownerId, async (store) => change(store, await admit(store, wrist)));
    if (report.type === 'heartbeat' && index < reports.length - 1) presence = await admit(reader, wrist);
  }
  // Last, so that no call for help waits behind them.
  const samples = reports.flatMap((report) => (report.type === 'samples' ? report.samples : []));
  await addManySamples({ gate, caller: 'server', ownerId, purpose: 'watch' }, samples);

  const results = parsed.map(({ error }, index): ReportsReply['results'][number] => {
    const { id } = sent[index]!;
    const [issue] = error?.issues ?? [];
    return issue
      ? { id, status: 'refused', reason: `${issue.path.join('.')}: ${issue.message}` }
      : { id, status: 'accepted' };
  });
  return { results, face: await faceOf(reader) };
}
