import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { Notice } from '../components';
import {
  areRemindersPunctual,
  askToNotify,
  notificationPermission,
  openNotificationSettings,
} from '../device/notifications';
import { t } from '../i18n';

type Hindrance = 'undecided' | 'denied' | 'late';

async function findHindrance(): Promise<Hindrance | undefined> {
  const permission = await notificationPermission();
  if (permission !== 'granted') return permission;
  return (await areRemindersPunctual()) ? undefined : 'late';
}

/** Says so whenever the device would not ring a reminder on time. */
export const ReminderNotice = (): ReactElement | null => {
  const [hindrance, setHindrance] = useState<Hindrance>();
  const check = useCallback(async () => setHindrance(await findHindrance()), []);
  useEffect(() => {
    void check();
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, [check]);

  if (!hindrance) return null;
  const fix =
    hindrance === 'undecided' ? () => askToNotify(t('doses.reminder.why')).then(check) : openNotificationSettings;
  return (
    <Notice
      tone="middling"
      icon="bell-off-outline"
      message={t(hindrance === 'late' ? 'doses.reminder.late' : 'doses.reminder.off')}
      action={fix && { label: t('doses.reminder.fix'), onPress: fix }}
    />
  );
};
