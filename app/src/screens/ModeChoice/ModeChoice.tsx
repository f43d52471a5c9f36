import type { ReactElement } from 'react';
import { Card, IconBubble, Inline, Screen, Text } from '../../components';
import { ModeContext } from '../../hooks/useLook';
import { t } from '../../i18n';
import { savePreferences } from '../../sync';

const MODES = [
  { mode: 'wellness', icon: 'run', color: 'meals' },
  { mode: 'care', icon: 'format-size', color: 'accent' },
] as const;

/** Each choice is written at its own mode's size, as a preview. */
export const ModeChoice = (): ReactElement => (
  <Screen title={t('shell.modes.title')}>
    <Text color="secondary">{t('shell.modes.intro')}</Text>
    {MODES.map(({ mode, icon, color }) => (
      <ModeContext key={mode} value={mode}>
        <Card onPress={() => savePreferences({ mode })}>
          <Inline gap="md">
            <IconBubble name={icon} color={color} size={28} />
            <Text variant="header">{t(`shell.modes.${mode}.name`)}</Text>
          </Inline>
          <Text color="secondary">{t(`shell.modes.${mode}.about`)}</Text>
        </Card>
      </ModeContext>
    ))}
  </Screen>
);
