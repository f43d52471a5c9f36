import type { ReactElement } from 'react';
import { Button, Card, EmptyState } from '../../components';
import { t } from '../../i18n';
import { navigate } from '../../navigation/navigate';

export const FirstSteps = (): ReactElement => (
  <Card tone="info">
    <EmptyState icon="sprout-outline" title={t('shell.dashboard.empty')} message={t('shell.dashboard.emptyDetail')} />
    <Button icon="food-apple" label={t('shell.dashboard.logMeal')} onPress={() => navigate('Meals')} />
    <Button tone="secondary" icon="devices" label={t('shell.dashboard.connect')} onPress={() => navigate('Devices')} />
  </Card>
);
