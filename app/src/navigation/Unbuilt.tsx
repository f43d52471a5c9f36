import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../components';
import { t } from '../i18n';

export const Unbuilt = (): ReactElement => (
  <Screen title={t('common.unbuilt.title')}>
    <EmptyState icon="progress-wrench" title={t('common.unbuilt.message')} />
  </Screen>
);
