import { isEmergency, type Alert } from '@hct/domain/alerts';
import { MINUTE } from '@hct/domain/time';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useAccount } from '../auth/session';
import { Badge, Button, Card, Inline, Text } from '../components';
import { t } from '../i18n';
import { formatAge } from '../i18n/format';
import { useNow } from '../sync';
import { describePlace, mapLink } from './place';
import { answerAlert } from './queries';

/** Whether the reader still has something to do: acknowledge someone's alert, or end their own emergency. */
export const awaits = (alert: Alert, readerId: string): boolean =>
  !alert.resolved &&
  alert.state !== 'cancelled' &&
  (alert.ownerId === readerId
    ? isEmergency(alert.kind) && !alert.isTest
    : !alert.recipients.some(({ userId, acknowledgedAt }) => userId === readerId && acknowledgedAt));

function describeRecipient({ name, reached, acknowledgedAt }: Alert['recipients'][number]): string {
  if (acknowledgedAt) return t('alerts.answered', { name });
  return t(reached ? 'alerts.reached' : 'alerts.notReached', { name });
}

export const AlertCard = ({ alert }: { alert: Alert }): ReactElement => {
  const { id: readerId } = useAccount();
  const now = useNow();
  const { id, location } = alert;
  const isMine = alert.ownerId === readerId;
  const isOpen = awaits(alert, readerId);
  const ages = { age: formatAge(alert.at, now), delivered: formatAge(alert.receivedAt, now) };
  const recipients = alert.recipients.filter(({ acknowledgedAt }) => isMine || acknowledgedAt);
  return (
    <Card testID="alert" tone={isOpen && isEmergency(alert.kind) ? 'danger' : 'neutral'}>
      <Text variant="heading">{alert.text}</Text>
      <Inline wrap>
        <Text variant="secondary">
          {t(alert.receivedAt - alert.at > MINUTE ? 'alerts.raisedLate' : 'alerts.raised', ages)}
        </Text>
        {alert.isTest && <Badge label={t('alerts.testBadge')} tone="info" />}
        {!!alert.resolved && <Badge label={t('alerts.over')} tone="good" />}
      </Inline>
      {isEmergency(alert.kind) && <Text selectable>{describePlace(location, now)}</Text>}
      {recipients.map((recipient) => (
        <Text key={recipient.userId}>{describeRecipient(recipient)}</Text>
      ))}
      {isMine && isOpen && recipients.length === 0 && <Text bold>{t('alerts.nobody')}</Text>}
      {location && !isMine && (
        <Button
          tone="secondary"
          icon="map-marker"
          label={t('alerts.openMap')}
          onPress={() => Linking.openURL(mapLink(location))}
        />
      )}
      {isOpen && (
        <Button
          label={t(isMine ? 'alerts.imOk' : 'alerts.acknowledge')}
          onPress={() => answerAlert(id, isMine ? 'resolve' : 'ack')}
        />
      )}
    </Card>
  );
};
