import { escape, once } from 'lodash-es';
import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import { t } from '../../i18n';
import { navigate } from '../../navigation/navigate';
import type { Destination } from '../../navigation/types';
import type { Channel, NotificationCentre, SystemNotice } from './types';

const IMPORTANCE = {
  medicines: AndroidImportance.HIGH,
  appointments: AndroidImportance.HIGH,
  alerts: AndroidImportance.HIGH,
  briefing: AndroidImportance.DEFAULT,
  updates: AndroidImportance.DEFAULT,
  connection: AndroidImportance.MIN,
};

const ANDROID_LOOK = { smallIcon: 'ic_notification', pressAction: { id: 'default' } };

const createChannels = once(() =>
  notifee.createChannels(
    (Object.keys(IMPORTANCE) as (keyof typeof IMPORTANCE)[]).map((id) => ({
      id,
      name: t(`common.notifications.channels.${id}`),
      importance: IMPORTANCE[id],
      sound: 'default',
    })),
  ),
);

const toNotification = (channel: Channel, { id, title, body, open }: SystemNotice): Notification => ({
  id,
  title: asPlainText(title),
  body: asPlainText(body),
  data: open ? { open: JSON.stringify(open) } : {},
  android: { ...ANDROID_LOOK, channelId: channel },
  ios: {
    sound: 'default',
    interruptionLevel: channel === 'medicines' || channel === 'alerts' ? 'timeSensitive' : 'active',
  },
});

// Android reads a notification's text as HTML.
const asPlainText = (text: string): string => (Platform.OS === 'android' ? escape(text) : text);

function follow(notification: Notification | undefined): void {
  const open = notification?.data?.open;
  if (typeof open === 'string') navigate(...(JSON.parse(open) as Destination));
}

async function onEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) follow(detail.notification);
}

// These must be in place before React starts, since the system may wake the app with no screen.
notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent(onEvent);
if (Platform.OS === 'android') {
  notifee.registerForegroundService(() => new Promise(() => {}));
  void notifee.getInitialNotification().then((initial) => follow(initial?.notification));
}

// The library sets alarms again after a reboot, and falls back to inexact ones when exact ones are refused.
export const centre: NotificationCentre = {
  async permission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';
    // Android reports a permission that was never asked for as denied.
    return authorizationStatus === AuthorizationStatus.DENIED && Platform.OS === 'ios' ? 'denied' : 'undecided';
  },
  async requestPermission() {
    await notifee.requestPermission();
  },
  async isPunctual() {
    return (await notifee.getNotificationSettings()).android.alarm !== AndroidNotificationSetting.DISABLED;
  },
  async openSettings() {
    if (Platform.OS === 'ios') return Linking.openSettings();
    return (await centre.permission()) === 'granted'
      ? notifee.openAlarmPermissionSettings()
      : notifee.openNotificationSettings();
  },
  async replaceScheduled(group, reminders) {
    await createChannels();
    const wanted = new Set(reminders.map(({ id }) => id));
    const stale = (await notifee.getTriggerNotificationIds()).filter(
      (id) => id.startsWith(`${group}:`) && !wanted.has(id),
    );
    if (stale.length > 0) await notifee.cancelTriggerNotifications(stale);
    for (const reminder of reminders) {
      // The library throws on a time that has passed, which this one may have while the others were set.
      if (reminder.at <= Date.now()) continue;
      await notifee.createTriggerNotification(toNotification(group, reminder), {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.at,
      });
    }
  },
  async show(channel, notice) {
    await createChannels();
    await notifee.displayNotification(toNotification(channel, notice));
  },
  dismiss: (id) => notifee.cancelDisplayedNotification(id),
  async clear() {
    await centre.stayAwake(undefined);
    await notifee.cancelAllNotifications();
  },
  async stayAwake(notice) {
    if (Platform.OS !== 'android') return;
    if (!notice) return notifee.stopForegroundService();
    await createChannels();
    await notifee.displayNotification({
      id: 'connection',
      ...notice,
      android: { ...ANDROID_LOOK, channelId: 'connection', asForegroundService: true },
    });
  },
};
