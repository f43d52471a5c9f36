import { isEmergency } from '@hct/domain/alerts';
import type { ReactElement } from 'react';
import { AlertCard } from '../../alerts/AlertCard';
import { useAlerts, useSafetyContacts } from '../../alerts/queries';
import { sendTestAlert } from '../../alerts/sos';
import { SosButton } from '../../alerts/SosButton';
import { useAccount } from '../../auth/session';
import { Button, Notice, Row, RowGroup, Screen, Section, toast } from '../../components';
import { askConsent } from '../../consent/askConsent';
import { askToLocate } from '../../device/location';
import { t } from '../../i18n';

const RECENT_COUNT = 5;

async function includeLocation(): Promise<void> {
  const isAllowed = (await askConsent('location')) && (await askToLocate());
  toast(t(isAllowed ? 'alerts.locationOn' : 'alerts.locationOff'), { tone: isAllowed ? 'good' : 'info' });
}

export const Sos = (): ReactElement => {
  const { id } = useAccount();
  const contacts = useSafetyContacts();
  const { data = [] } = useAlerts();
  const mine = data.filter((alert) => alert.ownerId === id && isEmergency(alert.kind) && alert.state !== 'cancelled');
  return (
    <Screen title={t('alerts.sos')}>
      <SosButton />
      <Notice message={t('alerts.safetyNote')} />
      <Button tone="secondary" icon="map-marker" label={t('alerts.shareLocation')} onPress={includeLocation} />
      {contacts.length > 0 && (
        <Section title={t('alerts.contacts')}>
          <RowGroup>
            {contacts.map((contact) => (
              <Row
                key={contact.id}
                icon="account"
                title={contact.name ?? contact.inviteContact}
                subtitle={contact.phone ?? undefined}
              />
            ))}
          </RowGroup>
          <Button
            tone="secondary"
            label={t('alerts.test')}
            onPress={() => sendTestAlert().then(() => toast(t('alerts.testSent')))}
          />
        </Section>
      )}
      {mine.length > 0 && (
        <Section title={t('alerts.recent')}>
          {mine.slice(0, RECENT_COUNT).map((alert) => (
            <AlertCard key={alert.id} alert={alert} />
          ))}
        </Section>
      )}
    </Screen>
  );
};
