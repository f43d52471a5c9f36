import { previewMove } from '@hct/domain/doses';
import { DAY, HOUR, type Zone } from '@hct/domain/time';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, QueryView, Row, RowGroup, Sheet, Text } from '../components';
import { t } from '../i18n';
import { formatDuration } from '../i18n/format';
import { request, syncNow } from '../sync';
import type { Chart } from './chart';
import { placeOf } from './words';

type Props = { chart: Chart; zoneName: string; onClose: () => void };

// Whole days would hide the few hours by which a weekly gap changes.
const gapText = (gap: number): string =>
  gap < 2 * DAY ? formatDuration(gap) : t('common.hours', { count: Math.round(gap / HOUR) });

/** Shows how the gaps between doses would change before the schedule moves to another zone. */
export const TravelSheet = ({ chart, zoneName, onClose }: Props): ReactElement => {
  const query = useQuery({
    queryKey: ['zone', zoneName],
    queryFn: () => request<Zone>('GET', `/zone?name=${encodeURIComponent(zoneName)}`),
  });
  const here = placeOf(zoneName);
  const move = async (): Promise<void> => {
    await request('PATCH', '/account', { zone: zoneName });
    await syncNow();
    onClose();
  };
  const preview = (zone: Zone): ReactElement => {
    const changes = previewMove(chart.medicines, zone, chart.now);
    return (
      <>
        <Text>{changes.length > 0 ? t('doses.travel.explain', { here }) : t('doses.travel.noGap')}</Text>
        {changes.length > 0 && (
          <>
            <RowGroup>
              {changes.map(({ medicine, gap, usualGap }) => (
                <Row
                  key={medicine.id}
                  title={medicine.name}
                  subtitle={t('doses.travel.gap', { gap: gapText(gap), usual: gapText(usualGap) })}
                />
              ))}
            </RowGroup>
            <Text color="secondary">{t('doses.travel.advice')}</Text>
          </>
        )}
        <Button label={t('doses.travel.confirm')} onPress={move} />
      </>
    );
  };
  return (
    <Sheet visible title={t('doses.travel.sheetTitle', { here })} onClose={onClose}>
      <QueryView query={query}>{preview}</QueryView>
      <Button tone="secondary" label={t('doses.travel.keep', { home: placeOf(chart.zone.name) })} onPress={onClose} />
    </Sheet>
  );
};
