import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { AppState, Platform } from 'react-native';
import { Notice, Section } from '../../components';
import {
  areRemindersPunctual,
  askToNotify,
  notificationPermission,
  openNotificationSettings,
  type NotificationPermission,
} from '../../device/notifications';
import { t } from '../../i18n';

async function readStatus(): Promise<NotificationPermission | 'late'> {
  const permission = await notificationPermission();
  return permission === 'granted' && !(await areRemindersPunctual()) ? 'late' : permission;
}

export const NotificationStatus = (): ReactElement | null => {
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationStatus'],
    queryFn: readStatus,
    networkMode: 'always',
    staleTime: 0,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void refetch());
    return () => subscription?.remove();
  }, [refetch]);

  if (!status) return null;

  const turnOn = async (): Promise<void> => {
    await askToNotify(t('shell.settings.notifications.reason'));
    await refetch();
  };
  const openSettings = openNotificationSettings && {
    label: t('shell.settings.notifications.open'),
    onPress: openNotificationSettings,
  };
  const actions = {
    granted: undefined,
    undecided: { label: t('shell.settings.notifications.turnOn'), onPress: turnOn },
    denied: openSettings,
    late: openSettings,
  };
  const words = status === 'granted' && Platform.OS === 'web' ? 'grantedInBrowser' : status;
  return (
    <Section title={t('shell.settings.notifications.title')}>
      <Notice
        tone={status === 'granted' ? 'good' : 'middling'}
        message={t(`shell.settings.notifications.${words}`)}
        action={actions[status]}
      />
    </Section>
  );
};
