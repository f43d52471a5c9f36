import type { ReactElement, ReactNode } from 'react';
import { Icon } from '../Icon';
import { Column, Inline } from '../layout';
import { Text } from '../Text';

export type FrameProps = { label: string; hint?: string; error?: string };

/** A label above, and a hint or an error below. */
export const FieldFrame = ({
  label,
  hint,
  error,
  children,
}: Partial<FrameProps> & { children?: ReactNode }): ReactElement => (
  <Column gap="xs">
    {!!label && (
      <Text bold color="secondary">
        {label}
      </Text>
    )}
    {children}
    {!!error && (
      <Inline gap="xs" role="alert" aria-live="polite">
        <Icon name="alert-circle-outline" color="danger" size={18} />
        <Text variant="secondary" color="danger">
          {error}
        </Text>
      </Inline>
    )}
    {!!hint && !error && (
      <Text variant="secondary" color="hint">
        {hint}
      </Text>
    )}
  </Column>
);
