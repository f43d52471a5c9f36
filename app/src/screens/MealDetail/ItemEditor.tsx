import { findFood, itemOf } from '@hct/domain/foods';
import { mealItemSchema, type MealItem } from '@hct/domain/meals';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Chips, Column, FieldFrame, NumberField } from '../../components';
import { t } from '../../i18n';
import { FoodPicker } from '../../meals/FoodPicker';

const PORTIONS = [
  ['½', 0.5],
  ['1', 1],
  ['1½', 1.5],
  ['2', 2],
  ['3', 3],
] as const;

type Props = { item: MealItem; suggestedIds?: string[]; onChange: (item: MealItem | undefined) => Promise<void> };

/** Each choice is saved at once. `undefined` removes the food. */
export const ItemEditor = ({ item, suggestedIds, onChange }: Props): ReactElement => {
  const food = findFood(item.foodId);
  const form = useForm({ resolver: zodResolver(mealItemSchema), defaultValues: item });
  const saveWeight = form.handleSubmit(onChange);
  const portion = food && t('meals.food.portion', { serving: t(`meals.servings.${food.serving}`), grams: food.grams });
  return (
    <Column gap="lg">
      {food && portion && (
        <FieldFrame label={portion}>
          <Chips
            label={portion}
            options={PORTIONS.map(([label, servings]) => ({ label, value: Math.round(servings * food.grams) }))}
            value={item.grams}
            onChange={(grams) => onChange({ ...item, grams })}
          />
        </FieldFrame>
      )}
      <NumberField
        control={form.control}
        name="grams"
        label={t('meals.food.weight')}
        selectTextOnFocus
        onSubmitEditing={saveWeight}
      />
      {form.formState.isDirty && <Button label={t('common.save')} onPress={saveWeight} />}
      <Button
        tone="plainDanger"
        icon="trash-can-outline"
        label={t('meals.food.remove')}
        onPress={() => onChange(undefined)}
      />
      <FoodPicker
        label={t('meals.food.swap')}
        suggestedIds={suggestedIds}
        onPick={(other) => onChange(itemOf(other))}
      />
    </Column>
  );
};
