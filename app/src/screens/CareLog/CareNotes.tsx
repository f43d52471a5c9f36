import { careNoteSchema, type Person } from '@hct/domain/people';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Card, Section, Text, TextField } from '../../components';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/format';
import { addRecord, now, useNow, useRecords } from '../../sync';

const noteFormSchema = careNoteSchema.pick({ text: true });

export const CareNotes = ({ owner, hint }: { owner: Person; hint: string }): ReactElement => {
  const shownAt = useNow();
  const notes = [...useRecords('careNote', owner.id)].sort((a, b) => b.at - a.at);
  const form = useForm({ resolver: zodResolver(noteFormSchema), defaultValues: { text: '' } });
  useDiscardGuard(form);
  const save = form.handleSubmit(async ({ text }) => {
    await addRecord('careNote', { text, at: now() }, owner.id);
    form.reset();
  });
  const names = { ...owner.carers, [owner.id]: owner.name };

  return (
    <Section title={t('team.log.notes')} hint={hint}>
      <TextField control={form.control} name="text" label={t('team.log.note')} multiline />
      <Button label={t('team.log.saveNote')} onPress={save} />
      {notes.length === 0 && <Text color="secondary">{t('team.log.noNotes')}</Text>}
      {notes.map(({ id, text, at, loggedBy }) => (
        <Card key={id}>
          <Text>{text}</Text>
          <Text variant="secondary">
            {names[loggedBy ?? ''] ?? t('team.log.formerMember')} · {formatDateTime(owner.zone, at, shownAt)}
          </Text>
        </Card>
      ))}
    </Section>
  );
};
