import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button, SwitchField } from '../components';
import type { FieldProps } from '../components/form/useField';
import { t } from '../i18n';
import { navigate } from '../navigation/navigate';

/** What a newcomer states and can read first. It grants no consent. */
export const Affirmation = <Values extends FieldValues, Output>(field: FieldProps<Values, Output>): ReactElement => (
  <>
    <SwitchField {...field} label={t('accounts.adult')} hint={t('accounts.adultHint')} />
    <Button tone="plain" label={t('accounts.privacy')} onPress={() => navigate('PrivacyPolicy')} />
  </>
);
