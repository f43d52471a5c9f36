import { findFood, itemOf } from '@hct/domain/foods';
import { itemsOf, MAX_ITEMS, nutritionOfItems, stepGrams, type Meal, type MealItem } from '@hct/domain/meals';
import type { Logged } from '@hct/domain/records';
import { useState, type ReactElement } from 'react';
import { Button, IconButton, Inline, Row, RowGroup, Section, Sheet } from '../../components';
import { t } from '../../i18n';
import { changeMeal } from '../../meals/diary';
import { FoodPicker } from '../../meals/FoodPicker';
import { formatGrams, formatKcal } from '../../meals/NutritionSummary';
import { showError } from '../../meals/showError';
import { ItemEditor } from './ItemEditor';

const UNLISTED_SERVING_GRAMS = 100;

export const FoodList = ({ meal, isEditable }: { meal: Logged<Meal>; isEditable: boolean }): ReactElement | null => {
  // The place in the list that the sheet is open for.
  const [open, setOpen] = useState<number | 'new'>();
  const items = itemsOf(meal);
  if (!isEditable && items.length === 0) return null;

  const others = meal.estimate?.otherFoodIds.filter((id) => !items.some(({ foodId }) => foodId === id));
  const edited = typeof open === 'number' ? items[open] : undefined;

  const put = (place: number, item: MealItem | undefined): Promise<void> => {
    setOpen(undefined);
    return changeMeal(meal, {
      items: [...items.slice(0, place), ...(item ? [item] : []), ...items.slice(place + 1)],
    }).catch(showError);
  };

  const renderItem = (item: MealItem, place: number): ReactElement => {
    const serving = findFood(item.foodId)?.grams ?? UNLISTED_SERVING_GRAMS;
    const step = (direction: 1 | -1): Promise<void> =>
      put(place, { ...item, grams: stepGrams(item.grams, serving, direction) });
    return (
      <Row
        key={place}
        testID="food"
        title={item.name}
        subtitle={`${formatGrams(item.grams)} · ${formatKcal(nutritionOfItems([item]).calories)}`}
        onPress={isEditable ? () => setOpen(place) : undefined}
        trailing={
          isEditable && (
            <Inline>
              <IconButton
                tone="secondary"
                icon="minus"
                label={t('meals.detail.less', { name: item.name })}
                onPress={() => step(-1)}
              />
              <IconButton
                tone="secondary"
                icon="plus"
                label={t('meals.detail.more', { name: item.name })}
                onPress={() => step(1)}
              />
            </Inline>
          )
        }
      />
    );
  };

  return (
    <Section
      title={t('meals.detail.foods')}
      hint={isEditable && items.length > 0 ? t('meals.detail.foodsHint') : undefined}
    >
      {items.length > 0 && <RowGroup>{items.map(renderItem)}</RowGroup>}
      {isEditable && items.length < MAX_ITEMS && (
        <Button tone="secondary" icon="plus" label={t('meals.detail.addFood')} onPress={() => setOpen('new')} />
      )}
      <Sheet
        visible={open !== undefined}
        title={edited?.name ?? t('meals.detail.addFood')}
        onClose={() => setOpen(undefined)}
      >
        {edited ? (
          <ItemEditor key={open} item={edited} suggestedIds={others} onChange={(item) => put(Number(open), item)} />
        ) : (
          <FoodPicker
            label={t('meals.food.search')}
            suggestedIds={others}
            onPick={(food) => put(items.length, itemOf(food))}
          />
        )}
      </Sheet>
    </Section>
  );
};
