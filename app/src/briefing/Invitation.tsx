import type { ReactElement } from 'react';
import { Notice } from '../components';
import { askConsent } from '../consent/askConsent';
import { askToNotify } from '../device/notifications';
import { t } from '../i18n';

async function turnOn(): Promise<void> {
  if (await askConsent('insights')) await askToNotify(t('briefing.settings.reason'));
}

/** Stands in for the briefing until the owner agrees to insights. */
export const Invitation = (): ReactElement => (
  <Notice
    icon="weather-sunset-up"
    title={t('briefing.invite.title')}
    message={t('briefing.invite.message')}
    action={{ label: t('briefing.invite.accept'), onPress: turnOn }}
  />
);
