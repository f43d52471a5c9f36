import { latestReading } from '@hct/domain/samples';
import type { ReactElement } from 'react';
import { describeOrigin, formatReading, MEASURES, SHOWN_VITALS } from '../../briefing/measures';
import { useDays, useUnits } from '../../briefing/useDays';
import { Button, EmptyState, Row, RowGroup, Screen, Text } from '../../components';
import { t } from '../../i18n';
import { navigate } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/types';
import { useNow, usePerson } from '../../sync';

export const Vitals = ({ route }: ScreenProps<'Vitals'>): ReactElement => {
  const ownerId = route.params?.ownerId;
  const [days, units, now, { name }] = [useDays(ownerId), useUnits(), useNow(), usePerson(ownerId)];
  const latest = SHOWN_VITALS.flatMap((type) => {
    const reading = latestReading(days, type);
    return reading ? { type, reading } : [];
  });
  return (
    <Screen
      title={t('samples.title')}
      subtitle={ownerId && name}
      add={ownerId ? undefined : { label: t('samples.add'), onPress: () => navigate('VitalForm') }}
    >
      {latest.length === 0 ? (
        <EmptyState
          icon="heart-pulse"
          title={t('samples.none')}
          message={ownerId ? undefined : t('samples.emptyMessage')}
        >
          {!ownerId && <Button tone="secondary" label={t('samples.connect')} onPress={() => navigate('Devices')} />}
        </EmptyState>
      ) : (
        <RowGroup>
          {latest.map(({ type, reading }) => (
            <Row
              key={type}
              icon={MEASURES[type].icon}
              iconColor={MEASURES[type].color}
              title={t(`samples.names.${type}`)}
              onPress={() => navigate('VitalDetail', { type, ownerId })}
            >
              <Text variant="heading" bold={false}>
                {formatReading(type, reading, units)}
              </Text>
              <Text variant="secondary">{describeOrigin(reading, now)}</Text>
            </Row>
          ))}
        </RowGroup>
      )}
    </Screen>
  );
};
