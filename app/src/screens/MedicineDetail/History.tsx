import { dosesAround, HISTORY_DAYS, type Medicine } from '@hct/domain/doses';
import { DAY } from '@hct/domain/time';
import { sortBy } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { Button, Row, Section, Text } from '../../components';
import type { Chart } from '../../doses/chart';
import { DoseList } from '../../doses/DoseList';
import { amountText, personText, regimenText } from '../../doses/words';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/format';

const PAGE_DAYS = 14;

export const History = ({ chart, medicine }: { chart: Chart; medicine: Medicine }): ReactElement => {
  const { zone, now } = chart;
  const { unit, versions, stockChanges } = medicine;
  const [days, setDays] = useState(PAGE_DAYS);
  const since = now - days * DAY;
  const when = (at: number): string => formatDateTime(zone, at, now);

  const doses = dosesAround([medicine], now, days, 1)
    .filter(({ status }) => status !== 'upcoming')
    .map((dose) => ({
      at: dose.scheduledAt,
      row: <DoseList key={dose.key} chart={chart} doses={[dose]} title={when(dose.scheduledAt)} />,
    }));
  const stock = stockChanges.map(({ id, at, action, amount, loggedBy }) => {
    const what = t(action === 'refill' ? 'doses.detail.refilled' : 'doses.detail.recounted', {
      amount: amountText(unit, amount),
    });
    const subtitle = t('doses.status.by', { what, name: personText(chart, loggedBy) });
    return { at, row: <Row key={id} icon="package-variant" title={when(at)} subtitle={subtitle} /> };
  });
  const edits = versions.slice(1).flatMap(({ id, since: at, regimen }, index) => {
    const what = regimenText(unit, regimen);
    if (at > now || what === regimenText(unit, versions[index]!.regimen)) return [];
    return {
      at,
      row: <Row key={id} icon="pencil-outline" title={when(at)} subtitle={t('doses.detail.changed', { what })} />,
    };
  });
  const entries = sortBy([...doses, ...stock, ...edits], 'at').filter(({ at }) => at >= since);

  return (
    <Section title={t('doses.detail.history')} testID="history">
      {entries.length === 0 && <Text color="secondary">{t('doses.detail.noHistory', { count: days })}</Text>}
      {entries.reverse().map(({ row }) => row)}
      {days < HISTORY_DAYS && versions[0]!.since < since && (
        <Button tone="plain" label={t('doses.detail.earlier')} onPress={() => setDays(days + PAGE_DAYS)} />
      )}
    </Section>
  );
};
