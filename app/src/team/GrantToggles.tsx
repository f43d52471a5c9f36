import { PERMISSIONS } from '@hct/domain/access';
import type { Grant } from '@hct/domain/teams';
import type { ReactElement } from 'react';
import { RowGroup, Toggle } from '../components';
import { t } from '../i18n';

export const GrantToggles = ({ value, onChange }: { value: Grant; onChange: (grant: Grant) => void }): ReactElement => (
  <RowGroup>
    {PERMISSIONS.map((name) => (
      <Toggle
        key={name}
        label={t(`team.permissions.${name}`)}
        value={value.permissions[name]}
        onChange={(isOn) => onChange({ ...value, permissions: { ...value.permissions, [name]: isOn } })}
      />
    ))}
    <Toggle
      label={t('team.emergencyContact')}
      hint={t('team.emergencyContactHint')}
      value={value.isEmergencyContact}
      onChange={(isEmergencyContact) => onChange({ ...value, isEmergencyContact })}
    />
  </RowGroup>
);
