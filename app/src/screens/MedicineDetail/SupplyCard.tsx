import { runsOutOn, stockChangeSchema, supplyOf, type Medicine, type StockChange } from '@hct/domain/doses';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Badge, Button, Card, Inline, NumberField, Sheet, Text } from '../../components';
import { changeStock, type Chart } from '../../doses/chart';
import { amountText } from '../../doses/words';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';

type Props = { chart: Chart; medicine: Medicine };
type Action = StockChange['action'];

const StockSheet = ({
  medicine,
  action,
  onClose,
}: {
  medicine: Medicine;
  action: Action;
  onClose: () => void;
}): ReactElement => {
  const { control, handleSubmit } = useForm({ resolver: zodResolver(stockChangeSchema.pick({ amount: true })) });
  const save = handleSubmit(async ({ amount }) => {
    await changeStock(medicine, action, amount);
    onClose();
  });
  return (
    <Sheet visible title={t(`doses.supply.${action}`)} onClose={onClose}>
      <NumberField
        control={control}
        name="amount"
        label={t(`doses.supply.${action}Amount`)}
        hint={t(`doses.units.${medicine.unit}`)}
      />
      <Button label={t('common.save')} onPress={save} />
    </Sheet>
  );
};

export const SupplyCard = ({ chart, medicine }: Props): ReactElement => {
  const [action, setAction] = useState<Action>();
  const { unit, refillAt } = medicine;
  const supply = supplyOf(medicine, chart.now);
  const runsOut = supply && runsOutOn(medicine, supply.left, chart.now);
  return (
    <Card tone={supply?.low ? 'middling' : 'neutral'} testID="supply">
      {supply ? (
        <>
          <Inline spread wrap>
            <Text variant="header">{t('doses.supply.left', { amount: amountText(unit, supply.left) })}</Text>
            {supply.low && <Badge tone="middling" icon="alert-outline" label={t('doses.supply.low')} />}
          </Inline>
          {supply.needsRecount && <Text color="middling">{t('doses.supply.recountNeeded')}</Text>}
          {!!runsOut && <Text>{t('doses.supply.runsOut', { date: formatDay(runsOut, chart.today) })}</Text>}
          <Text variant="secondary">{t('doses.supply.threshold', { amount: amountText(unit, refillAt) })}</Text>
        </>
      ) : (
        <Text color="secondary">{t('doses.supply.uncounted')}</Text>
      )}
      {chart.canLog && (
        <Inline wrap>
          {supply && <Button icon="plus" label={t('doses.supply.refill')} onPress={() => setAction('refill')} />}
          <Button tone="secondary" label={t('doses.supply.recount')} onPress={() => setAction('recount')} />
        </Inline>
      )}
      {action && <StockSheet medicine={medicine} action={action} onClose={() => setAction(undefined)} />}
    </Card>
  );
};
