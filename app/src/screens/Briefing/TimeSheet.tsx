import { BRIEFING_SETTINGS_ID, DEFAULT_BRIEFING_TIME } from '@hct/domain/briefing';
import { clockTimeSchema } from '@hct/domain/time';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, Sheet, SwitchField, TimeField, toast } from '../../components';
import { askToNotify } from '../../device/notifications';
import { t } from '../../i18n';
import { saveRecord, useRecord } from '../../sync';

const schema = z.object({ time: z.string('errors.time').pipe(clockTimeSchema), notify: z.boolean() });

export const TimeSheet = ({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement => {
  const { time = DEFAULT_BRIEFING_TIME, notify = true } = useRecord('briefingSettings', BRIEFING_SETTINGS_ID) ?? {};
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), values: { time, notify } });
  const save = handleSubmit(async (settings) => {
    await saveRecord('briefingSettings', BRIEFING_SETTINGS_ID, settings);
    onClose();
    if (settings.notify && !(await askToNotify(t('briefing.settings.reason'))))
      toast(t('briefing.settings.blocked'), { tone: 'middling' });
  });
  return (
    <Sheet visible={visible} title={t('briefing.settings.title')} onClose={onClose}>
      <TimeField control={control} name="time" label={t('briefing.settings.time')} />
      <SwitchField
        control={control}
        name="notify"
        label={t('briefing.settings.notify')}
        hint={t('briefing.settings.hint')}
      />
      <Button label={t('common.save')} onPress={save} />
    </Sheet>
  );
};
