import { HOUR } from '@hct/domain/time';
import notifee from 'react-native-notify-kit';
import { replaceReminders } from '../src/device/notifications';

const pending = new Map();
const hourly = (count: number, first = 1) =>
  Array.from({ length: count }, (_, index) => ({
    id: `${first + index}`,
    at: Date.now() + (first + index) * HOUR,
    title: 'Title',
    body: 'Body.',
  }));

beforeEach(() => {
  pending.clear();
  jest.mocked(notifee.getTriggerNotificationIds).mockImplementation(async () => [...pending.keys()]);
  jest
    .mocked(notifee.cancelTriggerNotifications)
    .mockImplementation(async (ids) => ids?.forEach((id) => pending.delete(id)));
  jest.mocked(notifee.createTriggerNotification).mockImplementation(async (notification) => {
    pending.set(notification.id, notification);
    return '';
  });
});

test('keeps the soonest within the 64 that iOS allows, the last asking to open the app', async () => {
  await replaceReminders('appointments', hourly(100));
  await replaceReminders('briefing', hourly(100));
  await replaceReminders('medicines', hourly(100).reverse());

  expect(pending.size).toBe(64);
  expect(pending.get('medicines:1').body).toBe('Body.');
  expect(pending.get('medicines:54').body).toBe('Body. Open the app to keep your reminders coming.');
});

test("the newest plan replaces its own group's reminders and no others", async () => {
  await Promise.all([
    replaceReminders('appointments', hourly(1)),
    replaceReminders('medicines', hourly(5)),
    replaceReminders('medicines', hourly(1, 2)),
  ]);

  expect([...pending.keys()].sort()).toEqual(['appointments:1', 'medicines:2']);
});

test('leaves out what is already past', async () => {
  await replaceReminders('medicines', hourly(3, -1));

  expect([...pending.keys()]).toEqual(['medicines:1']);
});
