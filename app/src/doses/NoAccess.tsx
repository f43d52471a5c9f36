import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../components';
import { t } from '../i18n';

/** In place of a screen whose medicine was deleted, or whose owner no longer shares it. */
export const NoAccess = ({ isGone }: { isGone?: boolean }): ReactElement => (
  <Screen title={t('doses.title')}>
    <EmptyState
      icon={isGone ? 'pill-off' : 'lock-outline'}
      title={t(isGone ? 'doses.empty.gone' : 'errors.noAccess')}
    />
  </Screen>
);
