import { mealEntrySchema, nameOf, NUTRIENTS, nutritionOf, perNutrient, type Meal } from '@hct/domain/meals';
import type { Logged } from '@hct/domain/records';
import {
  clockTimeOf,
  clockTimeSchema,
  instantOf,
  localDateOf,
  localDateSchema,
  type LocalDate,
} from '@hct/domain/time';
import { zodResolver } from '@hookform/resolvers/zod';
import { pickBy } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, DateField, NumberField, Screen, Section, TextField, TimeField, toast } from '../../components';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { t } from '../../i18n';
import { Denied } from '../../meals/Denied';
import { canChange, changeMeal, logMeal, momentOn, useDiary, type Diary } from '../../meals/diary';
import { goBack } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/types';

const formSchema = mealEntrySchema
  .pick({ name: true, ...perNutrient(() => true as const) })
  .extend({ date: localDateSchema, time: clockTimeSchema });

type Props = { diary: Diary; meal?: Logged<Meal>; date?: LocalDate };

const Form = ({ diary, meal, date }: Props): ReactElement => {
  const { zone, today } = diary;
  const [opened] = useState(() => {
    const at = meal?.takenAt ?? momentOn(diary, date);
    const typed = perNutrient((nutrient) => meal?.[nutrient] ?? undefined);
    return { name: meal?.name ?? '', date: localDateOf(zone, at), time: clockTimeOf(zone, at), ...typed };
  });
  const schema = formSchema
    .refine(({ name }) => name || meal?.hasPhoto || meal?.items?.length, { path: ['name'], message: 'errors.required' })
    .refine((values) => `${values.date} ${values.time}` <= `${today} ${clockTimeOf(zone, momentOn(diary))}`, {
      path: ['time'],
      message: 'meals.errors.future',
    });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: opened });
  const { control } = form;
  useDiscardGuard(form);

  const submit = form.handleSubmit(async (values) => {
    const fieldsOf = (entry: typeof values): Meal => ({
      takenAt: instantOf(zone, entry.date, entry.time),
      name: entry.name || null,
      ...perNutrient((nutrient) => entry[nutrient] ?? null),
    });
    const [fields, before] = [fieldsOf(values), fieldsOf(opened)];
    // Only what was changed is written, so that someone else's edit to another field survives.
    if (meal)
      await changeMeal(
        meal,
        pickBy(fields, (value, name) => value !== before[name as keyof Meal]),
      );
    else if (await logMeal(diary, fields)) toast(t('meals.capture.logged'));
    else return;
    goBack();
  });

  const found = meal && nutritionOf({ ...meal, ...perNutrient(() => null) });
  return (
    <Screen
      title={t(meal ? 'meals.form.edit' : 'meals.add')}
      subtitle={diary.whose}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <TextField control={control} name="name" label={t('meals.form.name')} placeholder={meal && nameOf(meal)} />
      <DateField control={control} name="date" label={t('meals.form.date')} earliest={diary.earliest} latest={today} />
      <TimeField control={control} name="time" label={t('meals.form.time')} />
      <Section title={t('meals.form.totals')} hint={t('meals.form.totalsHint')}>
        {NUTRIENTS.map((nutrient) => (
          <NumberField
            key={nutrient}
            control={control}
            name={nutrient}
            label={t(`meals.form.${nutrient}`)}
            placeholder={found ? String(found[nutrient]) : undefined}
          />
        ))}
      </Section>
    </Screen>
  );
};

export const MealForm = ({ route: { params } }: ScreenProps<'MealForm'>): ReactElement => {
  const diary = useDiary(params?.ownerId);
  const meal = diary.meals.find(({ id }) => id === params?.id);
  const isAllowed = params?.id ? meal && canChange(diary, meal) : diary.canLog;
  return isAllowed ? (
    <Form diary={diary} meal={meal} date={localDateSchema.safeParse(params?.date).data} />
  ) : (
    <Denied />
  );
};
