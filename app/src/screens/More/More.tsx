import type { ReactElement } from 'react';
import { Screen } from '../../components';
import { t } from '../../i18n';
import { MenuRows, MenuSection } from '../../navigation/Menu';

/** Care mode's way to everything beyond its four tiles. */
export const More = (): ReactElement => (
  <Screen title={t('shell.menu.title')}>
    <MenuRows entries={['Settings', 'Privacy']} />
    <MenuSection group="safety" />
    <MenuSection group="records" />
    <MenuSection group="body" />
    <MenuSection group="sources" />
    <MenuRows entries={['Subscription', 'Demos']} />
  </Screen>
);
