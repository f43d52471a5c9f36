import type { Dose } from '@hct/domain/doses';
import { useState, type ReactElement } from 'react';
import { Column } from '../components';
import type { Chart } from './chart';
import { DoseRow } from './DoseRow';
import { DoseSheet } from './DoseSheet';

type Props = { chart: Chart; doses: readonly Dose[]; title?: string };

export const DoseList = ({ chart, doses, title }: Props): ReactElement => {
  const [openKey, setOpenKey] = useState<string>();
  const open = doses.find(({ key }) => key === openKey);
  return (
    <Column gap="sm">
      {doses.map((dose) => (
        <DoseRow key={dose.key} chart={chart} dose={dose} title={title} onOpen={() => setOpenKey(dose.key)} />
      ))}
      {open && <DoseSheet chart={chart} dose={open} onClose={() => setOpenKey(undefined)} />}
    </Column>
  );
};
