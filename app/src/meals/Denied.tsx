import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../components';
import { t } from '../i18n';

export const Denied = (): ReactElement => (
  <Screen title={t('meals.title')}>
    <EmptyState icon="lock-outline" title={t('errors.noAccess')} />
  </Screen>
);
