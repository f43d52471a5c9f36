import { asNeededEvent, recentUse, regimenAt, type Medicine } from '@hct/domain/doses';
import { DAY, type Instant } from '@hct/domain/time';
import { useState, type ReactElement } from 'react';
import { Button, Notice, Row, Sheet, Text } from '../components';
import { haptic } from '../device/haptics';
import { t } from '../i18n';
import { formatDateTime } from '../i18n/format';
import { navigate } from '../navigation/navigate';
import { logEvent, refreshChart, type Chart } from './chart';
import { TakenAtForm } from './TakenAtForm';
import { amountText, personText, servingText } from './words';

type Props = { chart: Chart; medicine: Medicine };

function recentUseText({ chart, medicine }: Props): string {
  const { last, doses, quantity } = recentUse(medicine, chart.now);
  if (!last) return t('doses.asNeeded.none');
  const what = t('doses.asNeeded.last', { when: formatDateTime(chart.zone, last.at, chart.now) });
  return [
    t('doses.status.by', { what, name: personText(chart, last.loggedBy) }),
    t('doses.asNeeded.count', { count: doses, amount: amountText(medicine.unit, quantity) }),
  ].join('\n');
}

export const AsNeededRow = (props: Props): ReactElement => {
  const { chart, medicine } = props;
  const { id, name, unit } = medicine;
  const [openedAt, setOpenedAt] = useState<Instant>();
  const regimen = regimenAt(medicine, chart.now);
  const serving = [servingText(unit, regimen), regimen.instructions].filter(Boolean).join(' · ');
  const open = async (): Promise<void> => setOpenedAt((await refreshChart(chart)).now);
  const save = async (at: Instant, quantity: number): Promise<void> => {
    await logEvent(chart, asNeededEvent(medicine, quantity, at));
    haptic('success');
    setOpenedAt(undefined);
  };
  const label = t('doses.asNeeded.logNamed', { name });
  return (
    <>
      <Row
        testID="as-needed"
        stripe="doses"
        title={name}
        subtitle={serving}
        onPress={() => navigate('MedicineDetail', { id, ownerId: chart.ownerId })}
        trailing={
          chart.canLog && <Button tone="secondary" label={t('doses.asNeeded.log')} aria-label={label} onPress={open} />
        }
      >
        <Text variant="secondary">{recentUseText(props)}</Text>
      </Row>
      {openedAt !== undefined && (
        <Sheet visible title={chart.isOwn ? name : `${name} · ${chart.name}`} onClose={() => setOpenedAt(undefined)}>
          <Text color="secondary">{serving}</Text>
          <Notice message={recentUseText(props)} />
          <TakenAtForm
            chart={chart}
            suggested={openedAt}
            earliest={openedAt - 7 * DAY}
            quantity={regimen.quantity}
            onSave={save}
          />
        </Sheet>
      )}
    </>
  );
};
