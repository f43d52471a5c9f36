import { only } from '@hct/domain/access';
import { contactSchema } from '@hct/domain/accounts';
import { roleSchema, type Grant } from '@hct/domain/teams';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useServerForm } from '../../auth/useServerForm';
import { ChoiceField, Screen, Section, TextField } from '../../components';
import { t } from '../../i18n';
import { goBack } from '../../navigation/navigate';
import { GrantToggles } from '../../team/GrantToggles';
import { sendInvite } from '../../team/members';

const inviteeSchema = z.object({ contact: contactSchema, role: roleSchema });

export const InviteMember = (): ReactElement => {
  const [grant, setGrant] = useState<Grant>({ permissions: only(), isEmergencyContact: false });
  const { control, footer } = useServerForm(inviteeSchema, { contact: '', role: 'family' }, async (invitee) => {
    await sendInvite({ ...invitee, ...grant });
    goBack();
  });
  const roles = roleSchema.options.map((value) => ({ value, label: t(`team.roles.${value}`) }));

  return (
    <Screen title={t('team.invite.title')} footer={footer(t('team.invite.send'))}>
      <TextField
        control={control}
        name="contact"
        label={t('team.invite.contact')}
        hint={t('team.invite.contactHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ChoiceField control={control} name="role" label={t('team.invite.role')} options={roles} />
      <Section title={t('team.invite.allowed')} hint={t('team.invite.allowedHint')}>
        <GrantToggles value={grant} onChange={setGrant} />
      </Section>
    </Screen>
  );
};
