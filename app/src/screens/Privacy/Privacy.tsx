import type { ReactElement } from 'react';
import { useAccount } from '../../auth/session';
import { Button, Card, confirm, Screen, Section, Text } from '../../components';
import { ASKED_PURPOSES, askConsent, sendConsent, type AskedPurpose } from '../../consent/askConsent';
import { t } from '../../i18n';

async function withdraw(purpose: AskedPurpose): Promise<void> {
  const question = { title: t(`consent.${purpose}.label`), message: t(`consent.${purpose}.stops`) };
  if (await confirm({ ...question, confirmLabel: t('consent.turnOff') })) await sendConsent(purpose, false);
}

export const Privacy = (): ReactElement => {
  const { purposes } = useAccount();
  return (
    <Screen title={t('consent.title')}>
      <Text color="secondary">{t('consent.intro')}</Text>
      {ASKED_PURPOSES.map((purpose) => {
        const isOn = purposes.includes(purpose);
        return (
          <Section key={purpose} title={t(`consent.${purpose}.label`)}>
            <Card tone={isOn ? 'good' : 'neutral'}>
              <Text bold>{t(isOn ? 'consent.on' : 'consent.off')}</Text>
              <Text color="secondary">{t(`consent.${purpose}.notice`)}</Text>
              <Button
                tone="secondary"
                label={t(isOn ? 'consent.turnOff' : 'consent.turnOn')}
                onPress={() => (isOn ? withdraw(purpose) : askConsent(purpose))}
              />
            </Card>
          </Section>
        );
      })}
    </Screen>
  );
};
