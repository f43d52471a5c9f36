import type { ReactElement } from 'react';
import { AlertCard } from '../../alerts/AlertCard';
import { useAlerts } from '../../alerts/queries';
import { EmptyState, List, QueryView, Screen } from '../../components';
import { t } from '../../i18n';

export const AlertsInbox = (): ReactElement => (
  <Screen title={t('alerts.inbox')} scroll={false}>
    <QueryView query={useAlerts()}>
      {(alerts) => (
        <List
          data={alerts.filter(({ state }) => state !== 'cancelled')}
          keyOf={({ id }) => id}
          renderItem={(alert) => <AlertCard alert={alert} />}
          empty={<EmptyState icon="bell-outline" title={t('alerts.empty')} message={t('alerts.emptyHint')} />}
        />
      )}
    </QueryView>
  </Screen>
);
