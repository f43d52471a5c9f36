import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, Column, TextField } from '../components';
import type { FieldProps } from '../components/form/useField';
import { space } from '../constants/theme';
import { t } from '../i18n';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  autoFocus?: boolean;
  /** The keyboard's return key. */
  onSubmitEditing?: () => void;
};

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export const NameField = <Values extends FieldValues, Output>(props: Props<Values, Output>): ReactElement => (
  <TextField label={t('accounts.name')} autoComplete="name" autoCapitalize="words" {...props} />
);

export const EmailField = <Values extends FieldValues, Output>(props: Props<Values, Output>): ReactElement => (
  <TextField label={t('accounts.email')} inputMode="email" autoComplete="email" {...VERBATIM} {...props} />
);

export const PhoneField = <Values extends FieldValues, Output>(props: Props<Values, Output>): ReactElement => (
  <TextField label={t('accounts.phone')} hint={t('accounts.phoneHint')} inputMode="tel" autoComplete="tel" {...props} />
);

export const CodeField = <Values extends FieldValues, Output>(props: Props<Values, Output>): ReactElement => (
  <TextField
    label={t('accounts.code.label')}
    inputMode="numeric"
    autoComplete="one-time-code"
    autoFocus
    style={styles.code}
    {...props}
  />
);

export const PasswordField = <Values extends FieldValues, Output>({
  isNew,
  label = t('accounts.password'),
  ...props
}: Props<Values, Output> & { isNew?: boolean; label?: string }): ReactElement => {
  const [isShown, setShown] = useState(false);
  return (
    <Column gap="xs">
      <TextField
        label={label}
        hint={isNew ? t('accounts.passwordHint') : undefined}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        secureTextEntry={!isShown}
        {...VERBATIM}
        {...props}
      />
      <Button
        tone="plain"
        icon={isShown ? 'eye-off-outline' : 'eye-outline'}
        label={t(isShown ? 'accounts.hidePassword' : 'accounts.showPassword')}
        onPress={() => setShown(!isShown)}
        style={styles.reveal}
      />
    </Column>
  );
};

const styles = StyleSheet.create({
  code: { textAlign: 'center', letterSpacing: space.sm },
  reveal: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
