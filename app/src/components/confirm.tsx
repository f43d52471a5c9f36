import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { colors, radii, space } from '../constants/theme';
import { t } from '../i18n';
import { Button } from './Button';
import { Text } from './Text';

type Prompt = { title: string; message?: string; cancelLabel?: string };
type Answer<Value> = { value: Value; label: string; destructive?: boolean };
type Question = Prompt & { answers: Answer<unknown>[]; settle: (index?: number) => void };

const useQuestions = create<{ waiting: Question[] }>(() => ({ waiting: [] }));

/** Asks a question with several answers. Resolves to `undefined` when it is cancelled. */
export const choose = <const Value,>(prompt: Prompt & { answers: Answer<Value>[] }): Promise<Value | undefined> =>
  new Promise((resolve) => {
    const question: Question = {
      ...prompt,
      settle: (index) => {
        useQuestions.setState(({ waiting }) => ({ waiting: waiting.filter((other) => other !== question) }));
        resolve(index === undefined ? undefined : prompt.answers[index]?.value);
      },
    };
    useQuestions.setState(({ waiting }) => ({ waiting: [...waiting, question] }));
  });

export const confirm = async ({
  confirmLabel,
  destructive,
  ...prompt
}: Prompt & { confirmLabel: string; destructive?: boolean }): Promise<boolean> =>
  (await choose({ ...prompt, answers: [{ value: true, label: confirmLabel, destructive }] })) ?? false;

export const cancelQuestions = (): void => useQuestions.getState().waiting.forEach(({ settle }) => settle());

export const QuestionHost = (): ReactElement | null => {
  const question = useQuestions(({ waiting }) => waiting[0]);
  if (!question) return null;
  const { title, message, answers, cancelLabel, settle } = question;
  const calmTone = answers.length > 1 ? 'secondary' : 'primary';
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={() => settle()}>
      <View style={styles.scrim}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {!!message && <Text color="secondary">{message}</Text>}
          {answers.map(({ label, destructive }, index) => (
            <Button key={label} label={label} tone={destructive ? 'danger' : calmTone} onPress={() => settle(index)} />
          ))}
          <Button tone="plain" label={cancelLabel ?? t('common.cancel')} onPress={() => settle()} />
        </ScrollView>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.gutter,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 440,
    maxHeight: '90%',
    borderRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  content: { gap: space.md, padding: space.gutter },
});
