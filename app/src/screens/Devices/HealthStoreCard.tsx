import type { ReactElement } from 'react';
import { connectHealthStore, disconnectHealthStore, syncHealthStore, useHealthSync } from '../../briefing/healthSync';
import { Badge, Button, Card, confirm, IconBubble, Inline, ProgressBar, Text } from '../../components';
import { askConsent } from '../../consent/askConsent';
import { healthStore } from '../../device/healthStore';
import { t } from '../../i18n';
import { formatAmount, formatDateTime } from '../../i18n/format';
import { useNow, usePerson } from '../../sync';

async function connect(): Promise<void> {
  if (await askConsent('healthStore')) await connectHealthStore();
}

async function disconnect(): Promise<void> {
  const question = {
    title: t('samples.devices.disconnectTitle'),
    message: t('samples.devices.disconnectMessage'),
    confirmLabel: t('samples.devices.disconnect'),
  };
  if (await confirm(question)) await disconnectHealthStore();
}

export const HealthStoreCard = (): ReactElement => {
  const [{ zone }, now] = [usePerson(), useNow()];
  const { link, progress, failure } = useHealthSync();
  const reading =
    progress &&
    t('samples.devices.reading', { name: t(`samples.names.${progress.type}`), amount: formatAmount(progress.count) });
  return (
    <Card>
      <Inline wrap spread>
        <Inline gap="md">
          <IconBubble name="heart" color="danger" />
          <Text variant="heading">{t('samples.devices.store')}</Text>
        </Inline>
        {healthStore && (
          <Badge
            tone={link ? 'good' : 'neutral'}
            label={t(link ? 'samples.devices.connected' : 'samples.devices.notConnected')}
          />
        )}
      </Inline>
      {!link && (
        <Text color="secondary">{t(healthStore ? 'samples.devices.storeOff' : 'samples.devices.storeAbsent')}</Text>
      )}
      {healthStore && !link && <Button label={t('samples.devices.connect')} onPress={connect} />}
      {link && (
        <>
          {progress && reading && <ProgressBar progress={progress.share} label={reading} />}
          <Text color="secondary">
            {reading ??
              (link.syncedAt
                ? t('samples.devices.lastSync', { when: formatDateTime(zone, link.syncedAt, now) })
                : t('samples.devices.neverSynced'))}
          </Text>
          {!!failure && <Text color="danger">{t('samples.devices.failed', { reason: failure })}</Text>}
          {!!link.syncedAt && !link.hasData && <Text color="middling">{t('samples.devices.nothingCame')}</Text>}
          <Button
            tone="secondary"
            icon="sync"
            label={t('samples.devices.syncNow')}
            busy={Boolean(progress)}
            onPress={syncHealthStore}
          />
          <Button tone="plain" label={t('samples.devices.disconnect')} onPress={disconnect} />
        </>
      )}
    </Card>
  );
};
