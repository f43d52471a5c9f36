import type { FrameProps } from './FieldFrame';

export type MomentInputProps = FrameProps & {
  /** A date is a `LocalDate`, and a time is a `ClockTime`. */
  mode: 'date' | 'time';
  value: string | undefined;
  onChange: (value: string | undefined) => void;
  /** Lets the value be cleared. */
  optional?: boolean;
  earliest?: string;
  latest?: string;
};
