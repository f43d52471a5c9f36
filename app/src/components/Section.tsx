import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import { Column, Inline } from './layout';
import { Text } from './Text';

type Props = { title: string; hint?: string; action?: ReactNode; children?: ReactNode; testID?: string };

export const Section = ({ title, hint, action, children, testID }: Props): ReactElement => (
  <Column gap="sm" style={styles.section} testID={testID}>
    <Inline spread wrap>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {action}
    </Inline>
    {!!hint && <Text variant="secondary">{hint}</Text>}
    {children}
  </Column>
);

const styles = StyleSheet.create({
  section: { marginTop: space.sm },
});
