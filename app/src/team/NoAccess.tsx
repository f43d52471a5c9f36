import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../components';
import { t } from '../i18n';

export const NoAccess = ({ title }: { title: string }): ReactElement => (
  <Screen title={title}>
    <EmptyState icon="lock-outline" title={t('errors.noAccess')} message={t('team.profile.noAccess')} />
  </Screen>
);
