import { isRoutine, type Dose } from '@hct/domain/doses';
import { xor } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { Button, Column, RowGroup, Sheet, Toggle } from '../components';
import { t } from '../i18n';
import type { Chart } from './chart';
import { DoseList } from './DoseList';
import { markTaken } from './logging';
import { servingText } from './words';

type Props = { chart: Chart; doses: readonly Dose[] };

const ChooseSheet = ({ chart, doses, onClose }: Props & { onClose: () => void }): ReactElement => {
  const [chosenKeys, setChosenKeys] = useState(doses.map(({ key }) => key));
  const chosen = doses.filter(({ key }) => chosenKeys.includes(key));
  const take = (): Promise<void> => {
    onClose();
    return markTaken(chart, chosen);
  };
  return (
    <Sheet visible title={t('doses.leaveOut')} onClose={onClose}>
      <RowGroup>
        {doses.map((dose) => (
          <Toggle
            key={dose.key}
            label={dose.medicine.name}
            hint={servingText(dose.medicine.unit, dose)}
            value={chosenKeys.includes(dose.key)}
            onChange={() => setChosenKeys(xor(chosenKeys, [dose.key]))}
          />
        ))}
      </RowGroup>
      <Button label={t('doses.takeChosen', { count: chosen.length })} disabled={chosen.length === 0} onPress={take} />
    </Sheet>
  );
};

function takeAllLabel(doses: readonly Dose[], count: number): string {
  if (count > 0) return t(count === doses.length ? 'doses.takeAll' : 'doses.takeRest', { count });
  return t(doses.some(({ status }) => status === 'due') ? 'doses.oneByOne' : 'doses.allRecorded');
}

/** The doses whose window is open. Nothing moves when one is recorded, so a second tap cannot land on another. */
export const OpenDoses = ({ chart, doses }: Props): ReactElement => {
  const [isChoosing, setChoosing] = useState(false);
  const routine = doses.filter((dose) => isRoutine(dose, chart.now));
  return (
    <>
      {chart.canLog && doses.length > 1 && (
        <Column gap="xs">
          <Button
            icon="check-all"
            tone={routine.length > 0 ? 'primary' : 'secondary'}
            label={takeAllLabel(doses, routine.length)}
            disabled={routine.length === 0}
            onPress={() => markTaken(chart, routine)}
          />
          <Button
            tone="plain"
            label={t('doses.leaveOut')}
            disabled={routine.length < 2}
            onPress={() => setChoosing(true)}
          />
        </Column>
      )}
      <DoseList chart={chart} doses={doses} />
      {isChoosing && <ChooseSheet chart={chart} doses={routine} onClose={() => setChoosing(false)} />}
    </>
  );
};
