import type { ReactElement } from 'react';
import { Button, Column, Inline, Row, RowGroup, Screen, Text } from '../../components';
import { t } from '../../i18n';
import { navigate } from '../../navigation/navigate';
import { ServerChoice } from './ServerChoice';
import { styles } from './styles';

const PROMISES = [
  { key: 'medicines', icon: 'pill', color: 'doses' },
  { key: 'team', icon: 'account-heart-outline', color: 'accent' },
  { key: 'sos', icon: 'alarm-light-outline', color: 'danger' },
] as const;

export const Welcome = (): ReactElement => (
  <Screen title={t('common.appName')}>
    <Column gap="xl" style={styles.pitch}>
      <Text variant="title">{t('accounts.welcome.headline')}</Text>
      <RowGroup>
        {PROMISES.map(({ key, icon, color }) => (
          <Row
            key={key}
            icon={icon}
            iconColor={color}
            title={t(`accounts.welcome.${key}`)}
            subtitle={t(`accounts.welcome.${key}Detail`)}
          />
        ))}
      </RowGroup>
    </Column>
    <Button label={t('accounts.signUp.title')} onPress={() => navigate('SignUp')} />
    <Button tone="secondary" label={t('accounts.signIn.title')} onPress={() => navigate('SignIn')} />
    <Button tone="secondary" label={t('accounts.byPhone.title')} onPress={() => navigate('PhoneSignIn')} />
    <Inline wrap gap="xs" style={styles.links}>
      <Button tone="plain" label={t('accounts.welcome.demos')} onPress={() => navigate('Demos')} />
      <Button tone="plain" label={t('accounts.privacy')} onPress={() => navigate('PrivacyPolicy')} />
      <ServerChoice />
    </Inline>
  </Screen>
);
