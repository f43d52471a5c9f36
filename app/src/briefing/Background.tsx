import { BRIEFING_SETTINGS_ID, nextBriefingAt } from '@hct/domain/briefing';
import { useEffect, type ReactElement } from 'react';
import { replaceReminders } from '../device/notifications';
import { t } from '../i18n';
import { useAccount } from '../auth/session';
import { useNow, useRecord } from '../sync';
import { useHealthStoreListener } from './healthSync';
import { useOwnBriefing } from './useBriefing';

/** One notification a morning, set on the device. It says nothing about the person, since a lock screen shows it. */
function useMorningNotification(): void {
  const { zone } = useAccount();
  const settings = useRecord('briefingSettings', BRIEFING_SETTINGS_ID);
  const { needsConsent, hasSources } = useOwnBriefing();
  const isWanted = !needsConsent && hasSources && settings?.notify !== false;
  const next = nextBriefingAt(settings, zone, useNow());
  const following = nextBriefingAt(settings, zone, next);

  useEffect(() => {
    const words = { title: t('briefing.notification.title'), body: t('briefing.notification.body') };
    const mornings = isWanted ? [next, following] : [];
    void replaceReminders(
      'briefing',
      mornings.map((at) => ({ id: String(at), at, ...words, open: ['Briefing'] })),
    );
  }, [isWanted, next, following]);
}

/** Mounted for as long as someone is signed in, also while the app is locked. */
export const BriefingBackground = (): ReactElement | null => {
  useMorningNotification();
  useHealthStoreListener();
  return null;
};
