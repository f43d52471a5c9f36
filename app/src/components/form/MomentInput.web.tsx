import type { ReactElement } from 'react';
import { FieldFrame } from './FieldFrame';
import type { MomentInputProps } from './MomentInput.types';
import { useBoxStyle } from './useBoxStyle';

const DOM_RESET = { boxSizing: 'border-box', width: '100%', borderStyle: 'solid' } as const;

export const MomentInput = ({
  mode,
  value,
  onChange,
  earliest,
  latest,
  label,
  hint,
  error,
}: MomentInputProps): ReactElement => (
  <FieldFrame label={label} hint={hint} error={error}>
    <input
      type={mode}
      aria-label={label}
      aria-invalid={Boolean(error)}
      value={value ?? ''}
      min={earliest}
      max={latest}
      onChange={({ target }) => onChange(target.value || undefined)}
      style={{ ...useBoxStyle(error), ...DOM_RESET }}
    />
  </FieldFrame>
);
