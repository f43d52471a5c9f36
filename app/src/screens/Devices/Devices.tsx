import { SOURCES_ID } from '@hct/domain/samples';
import { DAY } from '@hct/domain/time';
import type { ReactElement } from 'react';
import { Badge, Row, RowGroup, Screen, Section, Text } from '../../components';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/format';
import { navigate } from '../../navigation/navigate';
import { useNow, usePerson, useRecord } from '../../sync';
import { HealthStoreCard } from './HealthStoreCard';

const QUIET_AFTER = 3 * DAY;

export const Devices = (): ReactElement => {
  const [{ zone }, now] = [usePerson(), useNow()];
  const sources = useRecord('sampleSources', SOURCES_ID)?.sources ?? [];
  return (
    <Screen title={t('samples.devices.title')}>
      <HealthStoreCard />
      <Section
        title={t('samples.devices.sources')}
        hint={sources.length === 0 ? t('samples.devices.noSources') : undefined}
      >
        {sources.length > 0 && (
          <RowGroup>
            {sources.map(({ name, types, latestAt, syncedAt }) => (
              <Row
                key={name}
                title={name}
                subtitle={types.map((type) => t(`samples.names.${type}`)).join(', ')}
                trailing={
                  now - latestAt < QUIET_AFTER ? (
                    <Badge tone="good" icon="check" label={t('samples.devices.active')} />
                  ) : (
                    <Badge icon="sleep" label={t('samples.devices.quiet')} />
                  )
                }
              >
                <Text variant="secondary" color="hint">
                  {t('samples.devices.lastSync', { when: formatDateTime(zone, syncedAt, now) })}
                </Text>
              </Row>
            ))}
          </RowGroup>
        )}
      </Section>
      <Section title={t('samples.devices.more')}>
        <RowGroup>
          <Row
            icon="watch"
            title={t('samples.devices.watch')}
            subtitle={t('samples.devices.watchHint')}
            onPress={() => navigate('Safety')}
          />
          <Row
            icon="file-import-outline"
            title={t('samples.devices.files')}
            subtitle={t('samples.devices.filesHint')}
            onPress={() => navigate('FileImport')}
          />
          <Row
            icon="pencil-outline"
            title={t('samples.add')}
            subtitle={t('samples.devices.manualHint')}
            onPress={() => navigate('VitalForm')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
};
