import { toast } from '../../components/toast';
import { navigate } from '../../navigation/navigate';
import type { NotificationCentre, Reminder, ReminderGroup, SystemNotice } from './types';

const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'undecided' } as const;
const CHECK_EVERY = 5000;

const isSupported = 'Notification' in globalThis;
const scheduled = new Map<ReminderGroup, Reminder[]>();
const shown = new Map<string, Notification>();

function post({ id, title, body, open }: SystemNotice): void {
  // Phone browsers that have the class refuse to construct it outside a service worker.
  if (!isSupported || Notification.permission !== 'granted' || /Android/.test(navigator.userAgent)) return;
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => {
    window.focus();
    if (open) navigate(...open);
  };
  shown.set(id, notification);
}

function ring(reminder: Reminder): void {
  const { title, body, open } = reminder;
  if (document.hidden) post(reminder);
  toast(title, { tone: 'info', detail: body, onPress: open && (() => navigate(...open)) });
}

// Long timeouts stand still while a laptop sleeps, so the clock is watched instead.
setInterval(() => {
  const now = Date.now();
  for (const [group, reminders] of scheduled) {
    scheduled.set(
      group,
      reminders.filter(({ at }) => at > now),
    );
    reminders.filter(({ at }) => at <= now).forEach(ring);
  }
}, CHECK_EVERY);

/** Works only while the page is open. */
export const centre: NotificationCentre = {
  permission: async () => (isSupported ? PERMISSIONS[Notification.permission] : 'denied'),
  requestPermission: async () => void (await Notification.requestPermission()),
  isPunctual: async () => true,
  replaceScheduled: async (group, reminders) => void scheduled.set(group, reminders),
  show: async (_channel, notice) => post(notice),
  dismiss: async (id) => shown.get(id)?.close(),
  async clear() {
    scheduled.clear();
    shown.forEach((notification) => notification.close());
    shown.clear();
  },
  stayAwake: async () => {},
};
