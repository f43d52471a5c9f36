import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, tones, type Tone } from '../constants/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Inline } from './layout';
import { Text } from './Text';

type Props = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
  testID?: string;
};

export const Notice = ({ message, title, tone = 'info', icon, action, testID }: Props): ReactElement => (
  <Card tone={tone} role={tone === 'danger' ? 'alert' : undefined} testID={testID} style={styles.notice}>
    <Inline style={styles.top}>
      <Icon name={icon ?? tones[tone].icon} color={tones[tone].color} />
      <Column grow gap="xs">
        {!!title && <Text bold>{title}</Text>}
        <Text color={title ? 'secondary' : 'text'}>{message}</Text>
      </Column>
    </Inline>
    {action && <Button tone="secondary" {...action} />}
  </Card>
);

const styles = StyleSheet.create({
  notice: { padding: space.md },
  top: { alignItems: 'flex-start' },
});
