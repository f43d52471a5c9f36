import { dosesToday, planReminders, type Medicine } from '@hct/domain/doses';
import { uniq } from 'lodash-es';
import { useEffect, type ReactElement } from 'react';
import { toast } from '../components';
import { dismissReminder, REMINDER_SLOTS, replaceReminders, type Reminder } from '../device/notifications';
import { t } from '../i18n';
import { formatTime } from '../i18n/format';
import { now as currentTime } from '../sync';
import { useChart } from './chart';

async function planOnDevice(medicines: Medicine[]): Promise<void> {
  const now = currentTime();
  // Alarms follow the device's clock, which may be wrong.
  const clockError = Date.now() - now;
  // One more than fits, so that the last one kept asks to open the app.
  const reminders = planReminders(medicines, now, REMINDER_SLOTS.medicines + 1).map(({ at, count }): Reminder => ({
    id: String(at),
    at: at + clockError,
    title: t('doses.reminder.title', { count, time: formatTime(medicines[0]!.zone, at) }),
    body: t('doses.reminder.body'),
    open: ['Medications'],
  }));
  await replaceReminders('medicines', reminders);

  const rung = dosesToday(medicines, now).filter(({ slot, scheduledAt }) => slot !== null && scheduledAt <= now);
  for (const at of uniq(rung.map(({ scheduledAt }) => scheduledAt))) {
    const isSettled = rung.every(({ scheduledAt, reports }) => scheduledAt !== at || reports.length > 0);
    if (isSettled) await dismissReminder('medicines', String(at));
  }
}

/** Keeps the device's own reminders in step with the records, and tops them up each day. */
export const DosesBackground = (): ReactElement | null => {
  const { medicines, today } = useChart() ?? {};
  useEffect(() => {
    if (medicines) planOnDevice(medicines).catch(() => toast(t('doses.reminder.failed'), { tone: 'danger' }));
  }, [medicines, today]);
  return null;
};
