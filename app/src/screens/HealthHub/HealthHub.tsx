import type { ReactElement } from 'react';
import { Screen } from '../../components';
import { t } from '../../i18n';
import { MenuSection } from '../../navigation/Menu';

export const HealthHub = (): ReactElement => (
  <Screen title={t('shell.tabs.health')}>
    <MenuSection group="body" />
    <MenuSection group="records" />
    <MenuSection group="safety" />
    <MenuSection group="sources" />
  </Screen>
);
