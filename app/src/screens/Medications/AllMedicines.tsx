import { isOver, pauseAhead, phaseAt, regimenAt, supplyOf, type Medicine } from '@hct/domain/doses';
import { partition } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { Badge, Button, Inline, Row, Section } from '../../components';
import type { Chart } from '../../doses/chart';
import { PauseSheet } from '../../doses/PauseSheet';
import { amountText, regimenText, UNIT_ICONS } from '../../doses/words';
import { t } from '../../i18n';
import { navigate } from '../../navigation/navigate';

const MedicineRow = ({ chart: { now, ownerId }, medicine }: { chart: Chart; medicine: Medicine }): ReactElement => {
  const { id, name, unit } = medicine;
  const phase = phaseAt(medicine, now);
  const supply = isOver(phase) ? undefined : supplyOf(medicine, now);
  return (
    <Row
      testID="medicine"
      icon={UNIT_ICONS[unit]}
      iconColor={phase === 'active' ? 'doses' : 'hint'}
      title={name}
      subtitle={regimenText(unit, regimenAt(medicine, now))}
      onPress={() => navigate('MedicineDetail', { id, ownerId })}
    >
      <Inline wrap gap="xs">
        {phase !== 'active' && <Badge tone="info" label={t(`doses.phase.${phase}`)} />}
        {supply && <Badge label={t('doses.supply.left', { amount: amountText(unit, supply.left) })} />}
        {supply?.low && <Badge tone="middling" icon="alert-outline" label={t('doses.supply.low')} />}
      </Inline>
    </Row>
  );
};

export const AllMedicines = ({ chart }: { chart: Chart }): ReactElement => {
  const [isPausing, setPausing] = useState(false);
  const [over, current] = partition(chart.medicines, (medicine) => isOver(phaseAt(medicine, chart.now)));
  // A medicine with a pause of its own keeps it, or it would start again when the others do.
  const pausable = current.filter((medicine) => !pauseAhead(medicine, chart.now));
  const rowOf = (medicine: Medicine): ReactElement => (
    <MedicineRow key={medicine.id} chart={chart} medicine={medicine} />
  );
  const pauseAll = t('doses.detail.pauseAll');
  return (
    <>
      {current.map(rowOf)}
      {chart.isOwn && pausable.length > 1 && (
        <Button tone="plain" icon="pause" label={pauseAll} onPress={() => setPausing(true)} />
      )}
      {over.length > 0 && <Section title={t('doses.past')}>{over.map(rowOf)}</Section>}
      {isPausing && (
        <PauseSheet chart={chart} title={pauseAll} medicines={pausable} onClose={() => setPausing(false)} />
      )}
    </>
  );
};
