import {
  answerEvent,
  cautionsFor,
  dosesOn,
  takenEvent,
  type Dose,
  type DoseEvent,
  type EventOf,
} from '@hct/domain/doses';
import { MINUTE, type Instant } from '@hct/domain/time';
import { confirm } from '../components';
import { haptic } from '../device/haptics';
import { t } from '../i18n';
import { formatAge, formatTime } from '../i18n/format';
import { chartNow, logEvent, refreshChart, type Chart } from './chart';
import { personText } from './words';

const latest = (chart: Chart, seen: Dose): Dose | undefined =>
  dosesOn(chart.medicines, seen.date, chart.now).find(({ key }) => key === seen.key);

const recentText = (chart: Chart, { at, loggedBy }: EventOf<'taken'>): string =>
  t('doses.warn.recent', { age: formatAge(at, chart.now), person: personText(chart, loggedBy) });

/** Records a further dose together with the answer that it was one, so that nobody is asked. */
export async function logSecondDose(chart: Chart, dose: Dose, at: Instant): Promise<void> {
  const [first] = dose.taken;
  const wasTaken = await confirm({
    title: t('doses.warn.takenTitle', { name: dose.medicine.name }),
    message: t('doses.warn.takenMessage', {
      time: formatTime(chart.zone, first!.at),
      person: personText(chart, first!.loggedBy),
    }),
    confirmLabel: t('doses.warn.second'),
    cancelLabel: t('doses.warn.keep'),
    destructive: true,
  });
  if (!wasTaken) return;
  await logEvent(chart, takenEvent(dose, at));
  const after = chartNow(chart);
  await logEvent(chart, answerEvent(latest(after, dose) ?? dose, true, after.now));
}

async function logIfConfirmed(
  chart: Chart,
  event: DoseEvent,
  question: { title: string; message: string; confirmLabel: string },
): Promise<void> {
  haptic('warning');
  if (await confirm({ ...question, destructive: true })) await logEvent(chart, event);
}

/** What must be asked before `seen` is recorded, now that the newest records are in. Undefined if nothing. */
function questionFor(chart: Chart, seen: Dose, at: Instant): (() => Promise<void>) | undefined {
  const dose = latest(chart, seen);
  const { name } = seen.medicine;
  if (dose?.status === 'taken') return () => logSecondDose(chart, dose, at);

  const event = takenEvent(seen, at);
  const isSame = dose?.dose === seen.dose && dose.quantity === seen.quantity;
  if (!isSame || dose.reports.length > seen.reports.length) {
    return () =>
      logIfConfirmed(chart, event, {
        title: t('doses.warn.changedTitle', { name }),
        message: t('doses.warn.changedMessage'),
        confirmLabel: t('doses.warn.alreadyTaken'),
      });
  }
  const { takenRecently } = at === chart.now ? cautionsFor(dose, at) : {};
  return (
    takenRecently &&
    (() =>
      logIfConfirmed(chart, event, {
        title: t('doses.warn.recentTitle', { name }),
        message: recentText(chart, takenRecently),
        confirmLabel: t('doses.warn.anyway'),
      }))
  );
}

/** Marks doses as taken now, or at an `earlier` time. Online, it first learns what others have logged. */
export async function markTaken(seenOn: Chart, doses: readonly Dose[], earlier?: Instant): Promise<void> {
  const chart = await refreshChart(seenOn);
  const at = earlier ?? chart.now;
  const isRepeatedTap = (dose: Dose): boolean =>
    Boolean(
      latest(chart, dose)?.taken.some((own) => own.loggedBy === chart.readerId && Math.abs(at - own.at) < MINUTE),
    );
  const steps = doses
    .filter((dose) => !isRepeatedTap(dose))
    .map((dose) => ({ dose, ask: questionFor(chart, dose, at) }));

  const routine = steps.filter(({ ask }) => !ask);
  await Promise.all(routine.map(({ dose }) => logEvent(chart, takenEvent(dose, at))));
  if (routine.length > 0) haptic('success');
  for (const { ask } of steps) await ask?.();
}
