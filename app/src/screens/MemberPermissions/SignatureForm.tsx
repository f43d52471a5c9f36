import { signedGrantSchema } from '@hct/domain/teams';
import type { ReactElement } from 'react';
import { useServerForm } from '../../auth/useServerForm';
import { Card, TextField } from '../../components';
import { t } from '../../i18n';

const signatureSchema = signedGrantSchema.pick({ signature: true });

type Props = { memberName: string; label: string; onSign: (signature: string) => Promise<void> };

export const SignatureForm = ({ memberName, label, onSign }: Props): ReactElement => {
  const { control, footer } = useServerForm(signatureSchema, { signature: '' }, ({ signature }) => onSign(signature));
  return (
    <Card>
      <TextField
        control={control}
        name="signature"
        label={t('team.member.signature')}
        hint={t('team.member.signatureHint', { name: memberName })}
        autoCapitalize="words"
      />
      {footer(label)}
    </Card>
  );
};
