import type { Instant } from '@hct/domain/time';
import type { Destination } from '../../navigation/types';

export type ReminderGroup = 'medicines' | 'appointments' | 'briefing';
export type Channel = ReminderGroup | 'alerts' | 'updates';
export type NotificationPermission = 'granted' | 'denied' | 'undecided';

export type SystemNotice = {
  /** A later notice with the same id takes its place. */
  id: string;
  title: string;
  body: string;
  /** Where a tap leads. */
  open?: Destination;
};

export type Reminder = SystemNotice & { at: Instant };

/** What each platform does for `device/notifications`. */
export type NotificationCentre = {
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  /** Whether reminders ring on the minute. Android may hold them back unless alarms are allowed. */
  isPunctual(): Promise<boolean>;
  /** Opens the system page that fixes a refused permission or late reminders. A browser has none. */
  openSettings?: () => Promise<void>;
  replaceScheduled(group: ReminderGroup, reminders: Reminder[]): Promise<void>;
  show(channel: Channel, notice: SystemNotice): Promise<void>;
  dismiss(id: string): Promise<void>;
  clear(): Promise<void>;
  /** Keeps an Android app and its socket alive behind a lasting notice; `undefined` lets it sleep again. */
  stayAwake(notice: Pick<SystemNotice, 'title' | 'body'> | undefined): Promise<void>;
};
