import { isEmergency } from '@hct/domain/alerts';
import type { ReactElement } from 'react';
import { useAccount } from '../auth/session';
import { AlertCard, awaits } from './AlertCard';
import { useAlerts } from './queries';

export { SosButton } from './SosButton';

const MOST_SHOWN = 3;

/** Alerts that still need someone, at the top of the Dashboard in both modes. Nothing when there are none. */
export const OpenAlertsCard = ({ ownerId }: { ownerId?: string }): ReactElement => {
  const { id } = useAccount();
  const { data = [] } = useAlerts();
  const open = data.filter((alert) => awaits(alert, id) && (!ownerId || alert.ownerId === ownerId));
  return (
    <>
      {open
        .filter((alert, index) => index < MOST_SHOWN || isEmergency(alert.kind))
        .map((alert) => (
          <AlertCard key={alert.id} alert={alert} />
        ))}
    </>
  );
};
