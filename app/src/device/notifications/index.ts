import { sortBy } from 'lodash-es';
import { confirm } from '../../components/confirm';
import { t } from '../../i18n';
import { centre } from './centre';
import type { Reminder, ReminderGroup, SystemNotice } from './types';

export type { NotificationPermission, Reminder, SystemNotice } from './types';

/** iOS keeps 64 pending notifications. Fixed shares mean that no group can crowd out the medicines. */
export const REMINDER_SLOTS: Record<ReminderGroup, number> = { medicines: 54, appointments: 8, briefing: 2 };

let lastChange: Promise<unknown> = Promise.resolve();

/** Changes run one at a time, or an older plan could finish after a newer one. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const result = lastChange.then(change, change);
  lastChange = result;
  return result;
}

/** Replaces a group's reminders with the soonest of these. If some do not fit, the last one asks to open the app. */
export const replaceReminders = (group: ReminderGroup, reminders: readonly Reminder[]): Promise<void> =>
  inTurn(() => {
    const coming = sortBy(reminders, 'at').filter(({ at }) => at > Date.now());
    const kept = coming
      .slice(0, REMINDER_SLOTS[group])
      .map((reminder) => ({ ...reminder, id: `${group}:${reminder.id}` }));
    const last = kept.at(-1);
    if (last && coming.length > kept.length) last.body = `${last.body} ${t('common.notifications.lastReminder')}`;
    return centre.replaceScheduled(group, kept);
  });

/** Takes down a reminder that has rung, once it has been acted on. */
export const dismissReminder = (group: ReminderGroup, id: string): Promise<void> => centre.dismiss(`${group}:${id}`);

/** Posts a system notification now. An urgent one breaks through Focus on iOS. */
export const notifyNow = ({ urgent, ...notice }: SystemNotice & { urgent?: boolean }): Promise<void> =>
  centre.show(urgent ? 'alerts' : 'updates', notice);

export const clearNotifications = (): Promise<void> => inTurn(centre.clear);

/** Gives our reason before the system asks, since the system asks only once. Resolves to whether they are allowed. */
export async function askToNotify(reason: string): Promise<boolean> {
  const mayAsk =
    (await centre.permission()) === 'undecided' &&
    (await confirm({
      title: t('common.notifications.askTitle'),
      message: reason,
      confirmLabel: t('common.notifications.allow'),
      cancelLabel: t('common.notNow'),
    }));
  if (mayAsk) await centre.requestPermission();
  return (await centre.permission()) === 'granted';
}

export const {
  permission: notificationPermission,
  isPunctual: areRemindersPunctual,
  openSettings: openNotificationSettings,
  dismiss: dismissNotification,
  stayAwake,
} = centre;
